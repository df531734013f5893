import { describePrice, priceWithUnit, unitPrice } from "@tarim-agi/rules/adWording";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { formatLira, formatLiraAmount } from "@tarim-agi/rules/money";
import { UNIT_NAMES } from "@tarim-agi/rules/units";

import { AD_TOOL_TITLES } from "./adToolTitles";

/** "450 ₺ / 25 kg’lık çuval · 18 ₺/kg". */
export const priceInFull = (ad) =>
  [priceWithUnit(ad), describePrice(ad).comparable?.replace(" ", "\u00a0")].filter(Boolean).join(" · ");

const CHECK_PRICE = "Fiyat doğru mu?";

const DOUBTS = {
  unit: ({ product }) => [
    "Birim doğru mu?",
    `${product.name} genelde ${UNIT_NAMES[product.units[0]]} ile satılır.`,
  ],
  goingPrice: ({ perKg }) => [
    CHECK_PRICE,
    `Diğer ilanlarda genelde ${unitPrice(perKg.median, "kg")} isteniyor.`,
  ],
  earlierPrice: ({ earlier }) => [CHECK_PRICE, `Önceki fiyatınız: ${priceWithUnit(earlier)}.`],
  kiloPrice: () => [CHECK_PRICE, "Bir kilo için bu fiyat çok yüksek görünüyor."],
};

/** One question for some slips, each `{ doubt, ad, known }`. Its main button goes back to correct them. */
export function questionAbout(slips) {
  const asked = slips.map(({ doubt, ad, known }) => {
    const [title, reason] = DOUBTS[doubt](known);
    return { title, lines: `${ad.title}: ${priceInFull(ad)}\n${reason}` };
  });
  return {
    title: asked[0].title,
    message: asked.map(({ lines }) => lines).join("\n\n"),
    confirmLabel: "Düzelt",
    declineLabel: "Evet, doğru",
  };
}

export const AD_EDITOR = {
  newTitle: AD_TOOL_TITLES.newAd,
  editTitle: "İlanı düzenle",
  steps: ["Ürün", "Fiyat ve yer", "Önizleme"],
  titleExample: "Örnek: Salkım domates, günlük hasat",
  descriptionExample: "Çeşidi, kalitesi, teslim şekli…",
  product: {
    named: (name) => `Ürün: ${name}`,
    unknown: "Ürün başlıktan anlaşılamadı",
    change: "Değiştir",
    choose: "Seç",
    sheetTitle: "Ne satıyorsunuz?",
    search: "Ürün adı",
    hint: "Ürünün adını yazın. Seçtiğiniz ürün, ilanınızın aramalarda bulunmasını sağlar.",
    noMatch:
      "Başlığınıza uyan böyle bir ürün yok. Başlıkta başka bir ürün yazıyorsa önce başlığı değiştirin.",
  },
  otherUnits: "Diğer",
  otherUnitsLabel: "Diğer birimler",
  pack: { label: (unit) => `Bir ${UNIT_NAMES[unit]} ne kadar?`, unit: "Ölçüsü" },
  offer: { label: "İlan türü", sale: "Satılık", rent: "Kiralık" },
  goingPrice: ({ productName, low, high }) =>
    `${productName}: ilanlarda kilosu genelde ${low === high ? "" : `${formatLiraAmount(low)}–`}${formatLira(high)}`,
  extras: "Satış koşulu ekle",
  organicHint: "“Organik”, ilanda sizin beyanınız olarak görünür.",
  day: { day: "Ayın kaçı", now: "Şimdi hazır" },
  readAs: (reading) => `İlanda görünecek: ${reading}`,
  free: { title: "İlan vermek ücretsiz.", message: "Komisyon ve aracı yok." },
  phone: { label: "Telefon numaranız", hint: "Profilinizde numara yok. Yazmazsanız alıcılar size ulaşamaz." },
  preview: "Alıcılar ilanınızı böyle görecek.",
  publish: "Yayınla",
  notOwn: {
    title: "Bu ilan sizin değil",
    message: "Bir ilanı yalnızca sahibi düzenleyebilir veya kopyalayabilir.",
  },
  farmersOnly: {
    title: "Yalnızca çiftçiler ilan verebilir",
    message: "Ürün satıyorsanız profil türünüzü Çiftçi yapın. Ücretsizdir.",
    action: "Profilimi düzenle",
  },
  full: `${AD_LIMITS.active} ilanınız yayında. Yenisini yayınlamak için birine “Sattım” deyin veya birini silin.`,
  published: {
    title: AD_TOOL_TITLES.published,
    message: `${AD_LIMITS.lifeDays} gün boyunca pazarda görünecek. Paylaşırsanız daha çok alıcıya ulaşır.`,
    share: "İlanı paylaş",
    another: "Bir ilan daha ver",
    market: "Pazara dön",
  },
};
