// One journey through the parts that lean on the browser. Every other browser test runs in Chromium.
import assert from "node:assert/strict";
import { describe, test } from "node:test";

import sharp from "sharp";

import { PASSWORD, sampleAd, samplePhoto } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

import { DRIVERS } from "./drivers.js";
import { userOf } from "./user.js";

const STEPS = {
  async "signs up"(user, world) {
    await user.open(world.url);
    await user.type("Telefon veya e-posta", "0532 123 45 67");
    await user.type("Şifre", PASSWORD);
    await user.tap("checkbox", /Kullanım koşullarını/);
    await user.tap("button", "Hesap oluştur");

    await user.tap("radio", /Çiftçi/);
    await user.tap("button", "Giriş numaramı kullan");
    await user.type("Adınız veya işletmenizin adı", "Ova Çiftliği");
    await user.choose("İl", "Konya");
    await user.choose("İlçe", "Karatay");
    await user.tap("checkbox", "Seracılık");
    await user.tap("button", "Kaydet ve başla");
    await user.tap("button", "Kodu kaydettim");
  },

  async "publishes an ad with a photo"(user, { visitor }) {
    await user.tap("link", /İlan ver/);
    await user.addPhoto(/Fotoğraf ekle/, await samplePhoto({ width: 2000, height: 1500 }));
    await user.type("Başlık", "Salkım domates");
    await user.type("Açıklama", "Günlük hasat, kasalı teslim edilir.");
    await user.tap("button", "Devam");
    await user.type("Fiyat", "18,5");
    await user.tap("button", "Devam");
    await user.tap("button", "Yayınla");
    await user.tap("button", "Pazara dön");

    const [{ id }] = await visitor.all("/ads");
    const { title, price, photos } = await visitor.ok.get(`/ads/${id}`);
    assert.deepEqual([title, price], ["Salkım domates", 18.5]);
    assert.equal((await sharp(await visitor.ok.get(photos[0])).metadata()).width, 1600);
  },

  async "writes a topic and a reply"(user, { visitor }) {
    await user.tap("link", /Forum/);
    await user.tap("link", /Konu aç/);
    await user.type("Başlık", "Serada yaprak kıvrılması");
    await user.choose("Kategori", "Seracılık");
    await user.type("Açıklama", "Yapraklar içe kıvrılıyor. ");
    await user.tap("switch", "Kalın");
    await user.typeOn("Açıklama", "Acil");
    await user.tap("button", "Yayınla");

    await user.type("Yanıtınız", "Sulamayı ");
    const oneLine = await user.heightOf("Yanıtınız");
    await user.typeOn("Yanıtınız", "azalttım, havalandırmayı açtım ve yapraklar iki günde düzeldi.");
    assert.ok((await user.heightOf("Yanıtınız")) > oneLine, "The reply box grows with its text");

    const [{ id }] = await visitor.all("/topics");
    assert.match((await visitor.ok.get(`/topics/${id}`)).body, /içe kıvrılıyor\.\s<strong>Acil<\/strong>/);
  },

  async "searches and gets a number to call"(user, world) {
    await user.open(`${world.url}/pazar`);
    await user.search("bugday");
    await user.waitFor(() => location.search.includes("bugday"));
    await user.tap("link", /Ekmeklik buğday/);
    await user.tap("button", "Ara");
    await user.see(/533 765 43 21/);
  },

  async "reopens the app offline"(user, { app, url }) {
    await user.waitFor(() => Boolean(navigator.serviceWorker.controller));
    await user.waitFor(() => localStorage.cache?.includes("Ekmeklik buğday"));
    app.server.close();
    app.server.closeAllConnections();

    await user.open(`${url}/pazar`);
    await user.see(/Çevrimdışısınız/);
    await user.see("Ekmeklik buğday");
  },
};

describe("a farmer's first day", { concurrency: true }, () => {
  for (const [name, openBrowser] of Object.entries(DRIVERS)) {
    test(`in ${name}`, async (t) => {
      const world = await startWorld(t);
      await (await world.farmer({ phone: "+905337654321" })).ok.post("/ads", sampleAd());
      const browser = await openBrowser();
      t.after(() => browser.close());
      const user = userOf(browser);

      for (const [step, take] of Object.entries(STEPS)) {
        t.diagnostic(step);
        await take(user, world);
        assert.deepEqual(await user.errors(), [], step);
      }
    });
  }
});
