import { launch, launchAs } from "./support/app";
import { cachedFiles, cacheFile, phone, picture, readFile } from "./support/phone";
import { server } from "./support/server";

const keptPhotos = () => {
  const folder = new phone.fileSystem.FileSystemDirectory(`${phone.fileSystem.documentDirectory}photos/`);
  return folder.listAsRecords();
};

test("signing out leaves nothing of the account on the phone", async () => {
  const farmer = await server.person("farmer", { displayName: "Gizli Çiftlik" });
  const app = await launchAs(farmer, { page: "/ilan-ver" });
  await app.fillIn({ Başlık: "Gizli taslak" });
  phone.picker = async () => [await picture()];
  await app.tap("Fotoğraf ekle", "Galeriden seç");
  await app.see("Kapak");
  expect([keptPhotos().length, phone.backgroundTasks.size]).toEqual([1, 1]);
  phone.tray.push({ identifier: "earlier" });
  for (const folder of ["saved", "DocumentPicker", "ImagePicker", "ImageManipulator"]) cacheFile(folder, [1]);

  await app.tap("Geri", "Profil", "Çıkış yap");
  await app.see("Çıkış yapılsın mı?");
  await app.tap("Çıkış yap");
  await app.waitFor(async () => expect(await server.status(farmer, "/me")).toBe(401));
  await app.waitFor(() => expect(phone.storage.has("cache")).toBe(true));
  expect([...phone.storage.values()].join()).not.toMatch(/Gizli/);
  expect([...phone.keychain, ...keptPhotos(), ...phone.tray, ...phone.backgroundTasks]).toEqual([]);
  expect([cachedFiles(), phone.hasImageCache]).toEqual([[], false]);

  const again = await launch({ link: "tarimagi://hesap" });
  await again.see("Ziyaretçi olarak geziyorsunuz");
});

test("an owner sees the photo of a hidden ad from memory, and saves their data as an archive", async () => {
  const farmer = await server.person("farmer");
  const ad = await server.publishAd(farmer);
  const hiding = { targetType: "ad", targetId: ad.id, reason: "Yanıltıcı fiyat" };
  await server.call(await server.person("moderator"), "post", "/moderation/hidings", hiding);

  const app = await launchAs(farmer, { page: `/ilan/${ad.id}` });
  await app.see(/Gerekçe: “Yanıltıcı fiyat”/);
  const pictures = (cachePolicy) => app.screen.UNSAFE_getAllByProps({ cachePolicy });
  app.fireEvent(pictures("disk")[0], "error");
  await app.waitFor(() =>
    expect(pictures("none")[0].props.source).toMatch(/^data:image\/jpeg;base64,\/9j\//),
  );

  const privacy = await launch({ link: "tarimagi://gizlilik" });
  await privacy.tap(/Verilerimi indir/);
  await privacy.waitFor(() => expect(phone.sharedFiles).toEqual([expect.stringMatching(/verilerim\.zip$/)]));
  expect(String(readFile(phone.sharedFiles[0]))).toMatch(/^PK.*\.json/s);
});

test("the chosen text size applies at once, and survives a restart", async () => {
  const app = await launch({ link: "tarimagi://hesap" });
  await app.tap(/Yazı boyutu/, "Büyük");
  expect(app.styleOf(await app.see("Yardım")).fontSize).toBe(20);

  const again = await launch({ link: "tarimagi://yardim" });
  expect(again.styleOf(await again.see("Ürünümü nasıl satarım?")).fontSize).toBe(20);
});
