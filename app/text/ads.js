import { priceWithUnit, quantityWithUnit, unitPrice } from "@tarim-agi/rules/adWording";
import { formatLira } from "@tarim-agi/rules/money";
import { formatCount, formatDecimal } from "@tarim-agi/rules/numbers";
import { districtOf, placeName } from "@tarim-agi/rules/places";

import { distanceText } from "./places";

export { priceWithUnit, quantityWithUnit };

const kiloPrice = (lira) => unitPrice(lira, "kg");

export const distanceToAd = (from, { districtId }) =>
  distanceText(from, { ...districtOf(districtId), districtId });

export const sharingOf = (ad) => ({
  text: `${ad.title} · ${priceWithUnit(ad)} · ${placeName(ad)}`,
  path: `/ilan/${ad.id}`,
});

const counted = ({ count, countIsCapped }) => `${formatDecimal(count)}${countIsCapped ? "+" : ""}`;

export const ADS = {
  title: "Pazar",
  publish: "İlan ver",
  search: "Ürün ara",
  showAsList: "Liste olarak göster",
  showAsGrid: "Izgara olarak göster",
  sold: "Satıldı",
  count: (summary) => `${counted(summary)} ilan`,
  favourite: (title) => `Favori: ${title}`,
  sort: {
    title: "Sıralama",
    label: (name) => `Sıralama: ${name}`,
    yeni: "En yeni",
    ucuz: "Fiyat: artan",
    pahali: "Fiyat: azalan",
    "kilo-ucuz": "Kilo fiyatı: artan",
    "kilo-pahali": "Kilo fiyatı: azalan",
    yakin: "En yakın",
    byWeightOnly: "Yalnız kg ve tonla satılanlar",
  },
  filters: {
    title: "Filtreler",
    category: "Kategori",
    everyCategory: "Tüm kategoriler",
    min: (isPerKg) => (isPerKg ? "En az (₺/kg)" : "En az fiyat (₺)"),
    max: (isPerKg) => (isPerKg ? "En çok (₺/kg)" : "En çok fiyat (₺)"),
    priceRange({ min, max }, isPerKg) {
      const price = isPerKg ? kiloPrice : formatLira;
      if (max === undefined) return `En az ${price(min)}`;
      return min === undefined ? `En çok ${price(max)}` : `${formatLira(min)} – ${price(max)}`;
    },
    only: (province) => `Yalnız ${province}`,
    all: "Tümü",
    clear: "Temizle",
    show: (summary) => {
      if (!summary) return "İlanları göster";
      return summary.count === 0 ? "Uyan ilan yok" : `${counted(summary)} ilanı göster`;
    },
  },
  goingPrice: {
    median: ({ count, median }) => `${formatDecimal(count)} ilanda ortanca ${kiloPrice(median)}.`,
    range: ({ low, high }) =>
      `İstenen fiyatların yaklaşık yarısı ${formatLira(low)} ile ${formatLira(high)} arasında.`,
    compare: "Kilo fiyatına göre sırala",
  },
  noMatch: {
    title: "Bu filtrelere uyan ilan yok",
    message: "Başka bir sözcük deneyin veya daha geniş bir bölgeye bakın.",
    clear: "Filtreleri temizle",
    everywhere: "Tüm Türkiye’de ara",
  },
  none: {
    title: "Henüz ilan yok",
    message: "Çiftçilerin verdiği ilanlar burada görünecek. İlan vermek ücretsizdir.",
  },
  detail: {
    title: "İlan",
    quantity: "Miktar",
    quantityUnknown: "Satıcıya sorun",
    place: "Konum",
    published: "İlan tarihi",
    distance: "Kuş uçuşu",
    description: "Açıklama",
    otherAds: "Satıcının diğer ilanları",
    soldNotice: "Bu ürün satıldı.",
    noPhone: "Satıcı telefon numarası paylaşmamış.",
    sellerFigures: ({ adCount, followerCount }) => [
      `${formatDecimal(adCount)} ilan`,
      `${formatCount(followerCount)} takipçi`,
    ],
    whatsAppMessage: (ad) => `Merhaba, Tarım Ağı’ndaki “${ad.title}” ilanınız için yazıyorum.`,
  },
  favourites: {
    title: "Favorilerim",
    empty: {
      title: "Henüz favoriniz yok",
      message: "Beğendiğiniz ilanlardaki kalbe dokunun, burada toplansın.",
    },
  },
};
