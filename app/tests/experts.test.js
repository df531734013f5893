import { Platform } from "react-native";

import { launch, launchAs } from "./support/app";
import { cachedFiles, cacheFile, phone, picture } from "./support/phone";
import { server } from "./support/server";

const pointsSent = () => phone.requests.flatMap((url) => new URL(url).searchParams.get("near") ?? []);

test("with location refused, distances are from the profile's district, and the way back is told", async () => {
  phone.answer = "blocked";
  const app = await launchAs(await server.person("member"), { page: "/uzmanlar" });
  await app.waitFor(() => expect(pointsSent()).toHaveLength(1));
  await app.tap("Uzaklıklar Karatay merkezinden", "Konumumu kullan");

  const refused = "Konum izni yok. Yeriniz: Karatay";
  await app.tap(refused, "Konumumu kullan", "Ayarları aç");
  await app.waitFor(() => expect(phone.openedLinks).toEqual(["app-settings:"]));

  phone.permissions.location = "granted";
  await app.tap(refused, "Konumumu kullan");
  await app.gone(refused);
  await app.waitFor(() => expect(pointsSent()).toContain("36.37,30.29"));
});

test("a position that is read unasked raises no dialog, and a recent fix saves the wait", async () => {
  phone.permissions.location = "granted";
  for (const [minutes, expected] of [
    [60, "36.37,30.29"],
    [1, "38.5,27.7"],
  ]) {
    phone.lastFix = { latitude: 38.5, longitude: 27.7, age: minutes * 60_000 };
    const app = await launch({ link: `${server.url}/uzmanlar` });
    await app.waitFor(() => expect(pointsSent()).toContain(expected));
  }
  expect(phone.settingsDialogs).toBe(0);
});

test("Ara in the directory fetches the number and dials it", async () => {
  const vet = await server.person("expert");
  await server.call(vet, "put", "/me", {
    displayName: "Nöbetçi Veteriner",
    phone: "05321112233",
    onCall: true,
  });
  await server.call(vet, "post", "/services", {
    title: "Acil doğum yardımı",
    categoryId: 107,
    description: "Gece gündüz ahırınıza gelirim.",
    areaProvinceIds: [42],
  });
  const app = await launchAs(await server.person("farmer"), { page: "/uzmanlar?acik=1" });
  await app.see("7/24 acil");
  await app.tap("Ara: Nöbetçi Veteriner");
  await app.waitFor(() => expect(phone.openedLinks).toEqual(["tel:+905321112233"]));
});

test("an expert sets working hours in the system's picker", async () => {
  const expert = await server.person("expert");
  const app = await launchAs(expert, { page: "/hesap/saatlerim" });
  await app.tap(/Çalışma saatlerimi göster/, "Cumartesi");
  await app.choose("Kapanış", "19:30");
  await app.tap("Kaydet");
  await app.see("Çalışma saatleriniz kaydedildi.");
  expect((await server.call(expert, "get", "/me")).hours).toEqual([
    { days: [1, 2, 3, 4, 5, 6], opens: "08:30", closes: "19:30" },
  ]);
});

test("an expert applies for verification, and a moderator sees the document from memory", async () => {
  const expert = await server.person("expert");
  // Left by a run that ended during an upload.
  cacheFile("DocumentPicker", [1]);
  const app = await launchAs(expert, { page: "/hesap/dogrulama" });
  await app.fillIn({ "Meslek veya unvan": "Ziraat Mühendisi" });
  phone.document = Buffer.from(await server.pdf(2));
  await app.tap(/PDF ekle/);
  await app.see("Sayfa 1 / 2");
  await app.control("Yakınlaştır");
  if (Platform.OS === "android") expect(app.zoomLosesDrags()).toBe(false);
  await app.tap("Belgeyi kaldır");
  // One more than there is room for: some galleries ignore the limit.
  phone.picker = async () => [await picture(), await picture()];
  await app.tap(/Fotoğraf ekle/, "Fotoğraf çek");
  await app.control("Değiştir");
  await app.tap("Başvuruyu gönder");
  await app.see("Başvurunuz inceleniyor");
  expect(cachedFiles()).toEqual([]);

  const moderator = await server.person("moderator");
  const [request] = (await server.call(moderator, "get", "/moderation/verification-requests")).items;
  expect(request.profession).toBe("Ziraat Mühendisi");
  expect(await server.status(null, request.documentUrl)).toBe(401);

  const review = await launchAs(moderator, { page: `/moderasyon/basvuru/${request.id}` });
  const image = await review.waitFor(() => review.screen.UNSAFE_getAllByProps({ cachePolicy: "none" })[0]);
  expect(image.props.source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect([...phone.storage.values()].join()).not.toContain("base64");
});

if (Platform.OS === "android") {
  test("a request's text and document come back after Android ends the app behind the camera", async () => {
    const app = await launchAs(await server.person("expert"), { page: "/hesap/dogrulama" });
    await app.fillIn({ "Meslek veya unvan": "Sera Teknikeri", Not: "Oda sicil no 1234" });
    phone.picker = jest.fn(() => new Promise(() => {}));
    await app.tap(/Fotoğraf ekle/, "Fotoğraf çek");
    await app.waitFor(() => expect(phone.picker).toHaveBeenCalled());

    phone.picturesOfEndedApp = [await picture()];
    const again = await launch();
    await again.seeTyped("Sera Teknikeri");
    await again.seeTyped("Oda sicil no 1234");
    await again.control("Değiştir");
  });
}

test("leaving a form that has no draft asks first", async () => {
  const app = await launchAs(await server.person("expert"), { page: "/hesap/dogrulama" });
  const leave = () => (Platform.OS === "android" ? app.pressBack() : app.tap("Geri"));
  await app.fillIn({ "Meslek veya unvan": "Veteriner" });
  await leave();
  await app.tap("Vazgeç");
  await app.seeTyped("Veteriner");

  await leave();
  await app.tap("Kaydetmeden çık");
  await app.gone("Başvuruyu gönder");
});
