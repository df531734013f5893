import { randomUUID } from "node:crypto";

import { Platform } from "react-native";

import { launch, launchAs } from "./support/app";
import { cachedFiles, phone, picture, readFile } from "./support/phone";
import { startProcess } from "./support/process";
import { server } from "./support/server";

const PRODUCT = { Başlık: "Salkım domates", Açıklama: "Günlük hasat, kasalı teslim edilir." };

const draftsOf = async (user) => (await server.call(user, "get", "/me/drafts")).items;

async function openEditor() {
  const farmer = await server.person("farmer", { phone: "+905321234567" });
  const app = await launchAs(farmer);
  await app.tap("İlan ver");
  await app.fillIn(PRODUCT);
  return { app, farmer };
}

test("a farmer publishes an ad with photos from the gallery and the camera, once though a response is lost", async () => {
  const { app, farmer } = await openEditor();
  await app.choose("Kategori", "Sebze");
  phone.picker = async () => [await picture()];
  await app.tap("Fotoğraf ekle", "Galeriden seç");
  await app.see("Kapak");
  await app.tap("Fotoğraf ekle", "Fotoğraf çek");
  await app.control("2. fotoğraf");

  await app.tap("Devam");
  await app.fillIn({ Fiyat: "1.250,5" });
  phone.losesResponseTo = "POST /ads";
  await app.tap("Devam", "Yayınla");
  await app.waitFor(() => expect(phone.requests).toContain(`${server.url}/health`));
  await app.tap("Yayınla");
  await app.see("İlanınız yayında");

  const [{ id }, ...twins] = (await server.call(null, "get", "/ads")).items;
  expect([...twins, ...(await draftsOf(farmer))]).toEqual([]);
  const ad = await server.call(farmer, "get", `/ads/${id}`);
  expect(ad).toMatchObject({ title: PRODUCT.Başlık, categoryId: 3, price: 1250.5 });
  expect(phone.savedImages).toEqual(Array(2).fill({ width: 1600, height: 1200, format: "jpeg" }));
  expect(phone.bitmaps.size).toBe(0);
  expect(cachedFiles()).toEqual([]);
  expect(ad.photos).toHaveLength(2);
  for (const photo of ad.photos) expect(await server.status(null, photo)).toBe(200);

  await app.tap("Pazara dön");
  await app.see(PRODUCT.Başlık);
  expect(JSON.stringify(app.screen.toJSON().children, ["children", "props", "source", "uri"])).toContain(
    `"uri":"${server.url}/`,
  );
});

test("a draft follows another device, and both versions stay when each has changed it", async () => {
  const { app, farmer } = await openEditor();
  const saved = async (field) => (await draftsOf(farmer)).map(({ content }) => content[field]).sort();
  async function retitleOnComputer(title) {
    const [{ id, kind, content, revision }] = await draftsOf(farmer);
    const changes = [{ writer: randomUUID(), count: 1 }];
    const draft = { kind, content: { ...content, title }, photoSlots: [], revision, changes };
    await server.call(farmer, "put", `/me/drafts/${id}`, { ...draft, device: "computer" });
  }

  await app.waitFor(async () => expect(await saved("description")).toEqual([PRODUCT.Açıklama]));
  app.moveTo("background");
  await retitleOnComputer("Pembe domates");
  app.moveTo("active");
  await app.seeTyped("Pembe domates");

  await retitleOnComputer("Köy domatesi");
  phone.losesResponseTo = `PUT /me/drafts/${(await draftsOf(farmer))[0].id}`;
  await app.fillIn({ Başlık: "Sırık domates" });
  await app.waitFor(() => expect(phone.losesResponseTo).toBe(null));
  await app.see("Taslak kaydedildi");
  await app.seeTyped("Sırık domates");
  expect(await saved("title")).toEqual(["Köy domatesi", "Sırık domates"]);
});

test("ads come from pasted cells, go to the share sheet, and come back as a file", async () => {
  const farmer = await server.person("farmer");
  const app = await launchAs(farmer, { page: "/hesap/excel" });
  await app.tap(/Hücreleri yapıştır/);
  await app.fillIn({
    "Kopyaladığınız hücreler": `Ürün\tFiyat\tAçıklama\n${PRODUCT.Başlık}\t18,50\t${PRODUCT.Açıklama}`,
  });
  await app.tap("Önizle", "1 ilanı yayınla", "İlanlarımı gör", "Excel ile yükle", /İlanlarımı indir/);
  await app.waitFor(() => expect(phone.sharedFiles).toEqual([expect.stringMatching(/ilanlarim\.xlsx$/)]));
  const cachedBefore = cachedFiles();

  const [{ id }] = (await server.call(farmer, "get", "/me/ads")).items;
  await server.call(farmer, "put", `/ads/${id}`, { price: 20 });
  phone.document = Buffer.alloc(3 * 1024 ** 2);
  await app.tap("Dosya seç");
  await app.see("Dosya en çok 2 MB olabilir.");
  phone.document = readFile(phone.sharedFiles[0]);
  await app.tap("Dosya seç", /Dosyadaki/, "1 ilanı güncelle");
  await app.see("1 ilan güncellendi.");
  expect(await server.call(farmer, "get", `/ads/${id}`)).toMatchObject({
    title: PRODUCT.Başlık,
    price: 18.5,
  });
  await app.waitFor(() => expect(cachedFiles()).toEqual(cachedBefore));
});

test("a pasted column sets the prices of the price list, which asks about a slip", async () => {
  const farmer = await server.person("farmer");
  await server.publishAd(farmer, { title: "Mor soğan", price: 25 });
  const { id } = await server.publishAd(farmer, { title: "Ak soğan", price: 20 });
  const app = await launchAs(farmer, { page: "/hesap/fiyatlarim" });
  // A phone's one-line input turns line ends into spaces.
  await app.fillIn({ "Ak soğan: Fiyat": "22,50 2750" });
  await app.tap("2 değişikliği kaydet");
  await app.see(/^Mor soğan: 2\.750/);
  await app.tap("Düzelt", "Sütun yapıştır");
  await app.fillIn({ "Kopyaladığınız sütun": "Fiyat\r\n21,50\r\n25\r\n" });
  await app.tap("Listeye yaz", "1 değişikliği kaydet");
  await app.waitFor(async () => expect((await server.call(farmer, "get", `/ads/${id}`)).price).toBe(21.5));
});

test("a camera that is refused for good leads to the settings", async () => {
  phone.permissions.camera = "blocked";
  const { app } = await openEditor();
  await app.tap("Fotoğraf ekle", "Fotoğraf çek");
  await app.see(/Kamera izni yok/);
  await app.tap("Ayarlar");
  expect(phone.openedLinks).toEqual(["app-settings:"]);
});

if (Platform.OS === "android") {
  test("the draft and the photo come back after Android ends the app behind the camera", async () => {
    const { app } = await openEditor();
    phone.picker = jest.fn(() => new Promise(() => {}));
    await app.tap("Fotoğraf ekle", "Fotoğraf çek");
    await app.waitFor(() => expect(phone.picker).toHaveBeenCalled());

    phone.picturesOfEndedApp = [await picture()];
    const again = await launch();
    await again.seeTyped(PRODUCT.Başlık);
    await again.see("Kapak");
  });

  test("Back closes a sheet, then steps back through the form, then leaves it", async () => {
    const { app } = await openEditor();
    await app.tap("Fotoğraf ekle");
    app.pressBack();
    await app.gone("Galeriden seç");

    await app.choose("Kategori", "Sebze");
    await app.tap("Devam");
    await app.see("Birim");
    app.pressBack();
    await app.seeTyped(PRODUCT.Başlık);
    app.pressBack();
    await app.gone("Devam");
  });
}

test("an upload that the system has taken whole gets the time to leave on a slow line", async () => {
  startProcess();
  const { http } = require("#/api/client");
  const { sendPhoto } = require("#/api/uploads");
  const post = jest.spyOn(http, "post").mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();
  try {
    sendPhoto({ uri: "photo.jpg" }, { onProgress() {} });
    const { signal, onUploadProgress } = post.mock.lastCall[2];
    onUploadProgress({ loaded: 300_000, progress: 1 });
    jest.advanceTimersByTime(70_000);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(10_000);
    expect(signal.aborted).toBe(true);
  } finally {
    jest.useRealTimers();
  }
});
