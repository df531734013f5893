import { priceWithUnit, quantityWithUnit } from "@tarim-agi/rules/adWording";
import { formatCount, formatDecimal } from "@tarim-agi/rules/numbers";
import { districtOf, placeName } from "@tarim-agi/rules/places";

import { distanceText } from "./places";

export { priceWithUnit, quantityWithUnit };

export const distanceToAd = (from, { districtId }) =>
  distanceText(from, { ...districtOf(districtId), districtId });

export const sharingOf = (ad) => ({
  text: `${ad.title} · ${priceWithUnit(ad)} · ${placeName(ad)}`,
  path: `/ilan/${ad.id}`,
});

export const ADS = {
  title: "Pazar",
  publish: "İlan ver",
  sold: "Satıldı",
  favourite: (title) => `Favori: ${title}`,
  detail: {
    title: "İlan",
    place: "Konum",
    published: "İlan tarihi",
    distance: "Uzaklık",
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
