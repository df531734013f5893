import { Platform } from "react-native";

import { launch, launchAs } from "./support/app";
import { phone } from "./support/phone";
import { server } from "./support/server";

let ad, buyer;
beforeAll(async () => {
  ad = await server.publishAd(await server.person("farmer", { phone: "+905321234567" }));
  buyer = await server.person("member");
});

test("a buyer calls and writes to a seller on a phone that denies it can open either, and zooms a photo", async () => {
  const app = await launchAs(buyer);
  await app.tap(new RegExp(`^${ad.title}`), "Ara", "WhatsApp");
  expect(phone.openedLinks).toEqual([
    "tel:+905321234567",
    expect.stringMatching(/^https:\/\/wa\.me\/905321234567/),
  ]);

  // While a photo is enlarged, a drag moves the photo and not the pages.
  const pager = () => app.screen.UNSAFE_getAllByType(require("react-native-pager-view").default).at(-1);
  await app.tap("1. fotoğrafı büyüt", "Yakınlaştır");
  await app.waitFor(() => expect(pager().props.scrollEnabled).toBe(false));
  if (Platform.OS === "android") expect(app.zoomLosesDrags()).toBe(false);
  await app.tap("Uzaklaştır");
  await app.waitFor(() => expect(pager().props.scrollEnabled).toBe(true));
});

test("a visitor who comes by a link gives their login, and is shown the number that they tapped for", async () => {
  const app = await launch({ link: `tarimagi://ilan/${ad.id}` });
  await app.tap("Ara");
  await app.fillIn({ "Telefon veya e-posta": buyer.login, Şifre: buyer.password });
  // The welcome opens on sign-up, which signs in whoever gives an existing login with its password.
  await app.tap("Kullanım koşullarını kabul ediyorum.", "Hesap oluştur");
  await app.see(/532 123 45 67/);
  await app.tap("Ara");
  expect(phone.openedLinks).toEqual(["tel:+905321234567"]);
});

test("a suggestion lies above the keyboard, searches at the first tap, and is offered again as a recent search", async () => {
  const app = await launchAs(buyer);
  const word = ad.title.split(" ").at(-1);
  await app.fillIn({ "Ürün ara": word.slice(0, -1) });
  const around = app.viewsAround(await app.control(/1 ilan$/));
  const scrollers = around.filter(({ type }) => type === "RCTScrollView");
  expect(scrollers.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(["always"]);

  const [shell] = app.screen
    .UNSAFE_getByType(require("react-native").KeyboardAvoidingView)
    .findAllByType("View");
  expect(around.includes(shell)).toBe(true);
  app.fireEvent(shell, "layout", { persist() {}, nativeEvent: { layout: { y: 0, height: 640 } } });
  for (const event of ["keyboardWillShow", "keyboardDidShow"])
    app.emit(event, { endCoordinates: { screenY: 380, height: 260 } });
  await app.waitFor(() => expect(app.styleOf(shell).paddingBottom).toBe(260));
  await app.tap(/1 ilan$/);
  await app.control(/seçimini kaldır$/);

  await app.fillIn({ "Ürün ara": "" });
  await app.control("Son aramaları sil");
  // As Android's Back does, which leaves the box its focus.
  app.emit("keyboardDidHide", {});
  await app.gone("Son aramaları sil");
  app.fireEvent(await app.labelled("Ürün ara"), "focus");
  await app.tap("Son aramaları sil");
  await app.gone("Son aramaları sil");
});

test("a first start opens the welcome, and a visitor goes on to the market", async () => {
  const app = await launch();
  await app.tap("Ziyaretçi olarak devam et");
  await app.see(ad.title);
});

test("a product's price leads to its ads, and that search is saved", async () => {
  for (const price of [8, 10, 12]) {
    const farmer = await server.person("farmer");
    for (const title of ["Agria patates", "Taze patates"])
      await server.publishAd(farmer, { title, price, unit: "kg" });
  }
  const app = await launchAs(buyer);
  await app.tap("Fiyatlar", /^Patates/);
  const chart = await app.labelled(/^Kilosu .* günü 10 ₺/);
  // Android throws on a path that it cannot parse.
  expect(chart.findAllByType("RNSVGPath").map(({ props }) => props.d)).toEqual(
    Array(4).fill(expect.stringMatching(/^M[\d .MLHhZ]+$/)),
  );
  await app.tap("İlanları gör", "Bu aramayı kaydet", "Bu arama kayıtlı");
  await app.control("Kayıtlı aramayı sil: Patates");
});
