import { isForRent } from "./adTerms.js";
import { categoryOf, LAND_CATEGORY, MACHINE_CATEGORY } from "./categories.js";
import { longDate } from "./dates.js";
import { dayAt, formatDay } from "./days.js";
import { formatLira } from "./money.js";
import { formatCount, formatDecimal } from "./numbers.js";
import { contentOf } from "./packs.js";
import { placeName } from "./places.js";
import { KILOGRAMS_IN, UNIT_NAMES } from "./units.js";

// How an ad reads, in the app and on the pages that the server renders.

export const TERM_NAMES = {
  negotiable: "Pazarlık olur",
  organic: "Organik",
  delivers: "Teslimat var",
  ships: "Kargo var",
  forRent: "Kiralık",
};

/** An ad's terms as a buyer reads them. Nobody checks "organic", and the label says so. */
export const termLabels = ({ terms = [] }) =>
  terms.map((term) => (term === "organic" ? "Organik (satıcı beyanı)" : TERM_NAMES[term]));

export const amountWithUnit = ({ amount, unit }) => `${formatDecimal(amount)} ${UNIT_NAMES[unit]}`;
export const quantityWithUnit = ({ quantity, unit }) => amountWithUnit({ amount: quantity, unit });

// A word each, the weightiest first. The price already says that it is rent.
const CARD_TERMS = { organic: "Organik", delivers: "Teslimatlı", ships: "Kargolu", negotiable: "Pazarlıklı" };

/** Lots are compared at a glance, so a round 24.000 kg reads as 24 tons. */
const inTons = ({ quantity, unit }) =>
  unit === "kg" && quantity >= KILOGRAMS_IN.ton && quantity % 100 === 0
    ? { quantity: quantity / KILOGRAMS_IN.ton, unit: "ton" }
    : { quantity, unit };

/** What a card says of the lot: its `quantity`, unless that is one piece or unstated, and up to two `terms`. */
export function describeLot(ad) {
  const isOnePiece = ad.quantity === 1 && ad.unit === "piece";
  const terms = Object.keys(CARD_TERMS).filter((term) => ad.terms.includes(term));
  return {
    quantity: ad.quantity && !isOnePiece ? quantityWithUnit(inTons(ad)) : null,
    terms: terms.slice(0, 2).map((term) => CARD_TERMS[term]),
  };
}

const HOLDING = { kg: "kg’lık", litre: "litrelik", piece: "adetlik" };

/** "kg", or "25 kg’lık çuval". */
const unitName = ({ unit, pack }) =>
  pack ? `${formatDecimal(pack.amount)} ${HOLDING[pack.unit]} ${UNIT_NAMES[unit]}` : UNIT_NAMES[unit];

/** "18,50 ₺/kg". */
export function unitPrice(lira, unit) {
  const name = UNIT_NAMES[unit];
  return lira < 0.01 ? `${name} başına 1 kuruştan az` : `${formatLira(lira)}/${name}`;
}

// One tractor, or a whole farm, has a price and no price "per piece".
const isSoldWhole = ({ unit, quantity, categoryId }) =>
  unit === "piece" && !(quantity > 1) && [MACHINE_CATEGORY, LAND_CATEGORY].includes(categoryId);

export const priceLabel = (ad) =>
  isForRent(ad) ? (ad.categoryId === LAND_CATEGORY ? "Yıllık kira" : "Kira") : "Fiyat";

/**
 * The parts of an ad's price, each of which but `amount` may be null: `rent` ("Yıllık kira"),
 * `amount` ("450 ₺"), `per` ("25 kg’lık çuval") and `comparable` ("18 ₺/kg").
 */
export function describePrice(ad) {
  const content = contentOf(ad);
  return {
    rent: isForRent(ad) ? priceLabel(ad) : null,
    amount: formatLira(ad.price),
    per: isSoldWhole(ad) ? null : unitName(ad),
    comparable: content.amount === 1 ? null : unitPrice(ad.price / content.amount, content.unit),
  };
}

/** "450 ₺ / 25 kg’lık çuval", or "Yıllık kira: 3.500 ₺ / dekar". */
export function priceWithUnit(ad, slash = " / ") {
  const { rent, amount, per } = describePrice(ad);
  return `${rent ? `${rent}: ` : ""}${amount}${per ? slash + per : ""}`;
}

export const priceChangeNote = (when) => `Fiyat ${when} güncellendi.`;

/**
 * Each field's `label`, and a `format(value, ad)` where it does not read as it is stored. The editor
 * and the question about conflicting edits use them. An ad's page lists the field beside its `icon` if `isFact(value, now)`.
 */
export const AD_WORDING = {
  title: { label: "Başlık" },
  productId: { label: "Ürün" },
  categoryId: { label: "Kategori", format: (id) => categoryOf(id).name },
  description: { label: "Açıklama" },
  price: { label: "Fiyat", format: formatLira },
  unit: { label: "Birim", format: (unit) => UNIT_NAMES[unit] },
  pack: { label: "İçindeki miktar", format: amountWithUnit },
  terms: { label: "Koşullar", format: (terms) => termLabels({ terms }).join(", ") },
  quantity: { label: "Miktar", icon: "cube-outline", format: inUnitOfAd, isFact: () => true },
  minOrder: { label: "En az sipariş", icon: "basket-outline", format: inUnitOfAd, isFact: () => true },
  readyOn: {
    label: "Hazır olacağı gün",
    icon: "hourglass-outline",
    format: formatDay,
    isFact: (day, now) => day > dayAt(now),
  },
};

function inUnitOfAd(amount, ad) {
  return ad ? amountWithUnit({ amount, unit: ad.unit }) : formatDecimal(amount);
}

/** What an ad's page lists, as `{ icon, label, value }`. */
export function factsOf(ad, now) {
  const stated = Object.entries(AD_WORDING)
    .filter(([name, { isFact }]) => ad[name] && isFact?.(ad[name], now))
    .map(([name, { icon = "information-circle-outline", label, format = String }]) => ({
      icon,
      label,
      value: format(ad[name], ad),
    }));
  return [
    ...stated,
    { icon: "calendar-outline", label: "İlan tarihi", value: longDate(ad.publishedAt) },
    { icon: "location-outline", label: "Konum", value: placeName(ad) },
  ];
}

export const OTHER_ADS_SHOWN = 8;

export const AD_PAGE_WORDING = {
  title: "İlan",
  sold: "Satıldı",
  distance: "Size uzaklığı",
  description: "Açıklama",
  otherAds: "Satıcının diğer ilanları",
  soldNotice: "Bu ürün satıldı.",
  noPhone: "Satıcı telefon numarası paylaşmamış.",
  sellerFigures: ({ adCount, followerCount }) => [
    `${formatDecimal(adCount)} ilan`,
    `${formatCount(followerCount)} takipçi`,
  ],
  whatsAppMessage: (ad) => `Merhaba, Tarım Ağı’ndaki “${ad.title}” ilanınız için yazıyorum.`,
};
