import { toTypedAd } from "@tarim-agi/rules/adFields";

import { sampleService } from "#server/testing/experts.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { sampleAd } from "#server/testing/samples.js";

import { button, dialog, field, fillIn, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { saveDraft } from "./support/journeys.js";

test("an edit saves only what was changed in it, and asks about what was changed twice", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const { id } = await farmer.ok.post("/ads", sampleAd());
  const page = await open(`/ilan-ver?duzenle=${id}`, { as: farmer });
  await fillIn(page, { Başlık: "Pembe domates" });
  await expect(page).toHaveURL(/taslak=/);

  await farmer.ok.put(`/ads/${id}`, { price: 777 });
  await page.reload();
  await button(page, "Devam").click();
  await expect(field(page, "Fiyat")).toHaveValue("777");

  await farmer.ok.put(`/ads/${id}`, { price: 888, title: "Kokulu domates" });
  await button(page, "Kaydet").click();
  await expect(dialog(page)).toContainText(/Pembe domates.*Kokulu domates/);
  await button(page, "Buradakini kaydet").click();
  await expect.poll(() => farmer.all("/me/ads")).toMatchObject([{ title: "Pembe domates", price: 888 }]);
  await expect.poll(() => farmer.all("/me/drafts")).toEqual([]);

  // A price is never saved beside a unit that its seller has not seen.
  await page.goto(`/ilan-ver?duzenle=${id}&adim=2`);
  await fillIn(page, { Fiyat: "900" });
  await expect(page).toHaveURL(/taslak=/);
  await farmer.ok.put(`/ads/${id}`, { unit: "crate", quantity: 3 });
  await page.reload();
  await button(page, "Kaydet").click();
  await expect(dialog(page)).toContainText(/Birim.*ton.*kasa.*Miktar/);
  await button(page, "Kayıtlı olan kalsın").click();
  await expect.poll(() => farmer.all("/me/drafts")).toEqual([]);
  expect(await farmer.all("/me/ads")).toMatchObject([{ price: 888, unit: "crate", quantity: 3 }]);

  await page.goto(`/ilan-ver?duzenle=${id}`);
  await fillIn(page, { Başlık: "Sivri biber" });
  await farmer.ok.put(`/ads/${id}`, { title: "Kuru kayısı", unit: "ton" });
  await button(page, "Kaydet").click();
  await expect(dialog(page)).toContainText(/Ürün.*Başlıkta yazan.*Kuru kayısı/);
  await button(page, "Kayıtlı olan kalsın").click();
  await expect.poll(() => farmer.all("/me/drafts")).toEqual([]);

  // Release 0.1.0 kept no record of what an edit had changed.
  const old = await saveDraft(farmer, "ad", {
    ...toTypedAd(sampleAd()),
    title: "Kuru kayısı",
    price: "5",
    adId: id,
  });
  await page.goto(`/ilan-ver?taslak=${old.id}`);
  await button(page, "Kaydet").click();
  await button(page, "Kayıtlı olan kalsın").click();
  await expect.poll(() => farmer.all("/me/drafts")).toEqual([]);
  expect(await farmer.all("/me/ads")).toMatchObject([{ price: 888 }]);
});

test("the edit of a deleted ad or topic is published anew, with its photo", async ({ open, world }) => {
  const farmer = await world.farmer();
  const photos = [(await farmer.ok.upload()).url];
  const ad = await farmer.ok.post("/ads", sampleAd({ photos }));
  const page = await open(`/ilan-ver?duzenle=${ad.id}`, { as: farmer });
  await fillIn(page, { Başlık: "Makarnalık buğday" });
  await farmer.ok.delete(`/ads/${ad.id}`);
  await button(page, "Kaydet").click();
  await expect(text(page, "Düzenlediğiniz ilan silinmiş")).toBeVisible();
  await button(page, "Devam").click();
  await button(page, "Devam").click();
  await button(page, "Yayınla").click();
  await expect.poll(() => farmer.all("/me/ads")).toMatchObject([{ title: "Makarnalık buğday", photos }]);

  const topic = await postTopic(farmer, { photos });
  await page.goto(`/konu-ac?duzenle=${topic.id}`);
  await fillIn(page, { Başlık: "Serada yaprak sararması" });
  await farmer.ok.delete(`/topics/${topic.id}`);
  await button(page, "Kaydet").click();
  await expect(text(page, "Düzenlediğiniz konu silinmiş")).toBeVisible();
  await button(page, "Yayınla").click();
  await expect
    .poll(() => farmer.all("/topics"))
    .toMatchObject([{ title: "Serada yaprak sararması", photos }]);
  await expect.poll(() => farmer.all("/me/drafts")).toEqual([]);
});

test("the edit of a deleted service is published anew without its old phone, and that of a reply survives closing", async ({
  open,
  world,
}) => {
  const expert = await world.expert();
  const { id } = await expert.ok.post("/services", sampleService());
  const page = await open(`/hizmet-ekle?duzenle=${id}`, { as: expert });
  await fillIn(page, { Başlık: "Zeytin budaması", "Telefon numaranız": "0532 111 22 33" });
  await expert.ok.delete(`/services/${id}`);
  await expert.ok.put("/me", { phone: "0533 444 55 66" });
  await button(page, "Kaydet").click();
  await expect(text(page, "Düzenlediğiniz hizmet silinmiş")).toBeVisible();
  await page.reload();
  await button(page, "Yayınla").click();
  await expect.poll(() => expert.all("/me/services")).toMatchObject([{ title: "Zeytin budaması" }]);
  expect((await expert.ok.get("/me")).phone).toBe("+905334445566");

  const topic = await postTopic(expert);
  const reply = await postReply(expert, topic, "Kükürt atın.");
  await page.goto(`/konu/${topic.id}`);
  await button(page, "Yanıt seçenekleri").click();
  await button(page, "Düzenle").click();
  await fillIn(page, { Yanıtınız: "Kükürt atın, ama serinde." });
  await page.reload();
  await expect(field(page, "Yanıtınız")).toHaveValue("Kükürt atın, ama serinde.");
  await button(page, "Kaydet").click();
  await expect(button(page, "Yanıtla")).toBeVisible();
  expect((await expert.ok.get(`/replies/${reply.id}`)).body).toBe("Kükürt atın, ama serinde.");
  await expect.poll(() => expert.all("/me/drafts")).toEqual([]);
});
