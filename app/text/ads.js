import { AD_PAGE_WORDING, priceWithUnit } from "@tarim-agi/rules/adWording";
import { districtOf, placeName } from "@tarim-agi/rules/places";
import { TABS, WORDING } from "@tarim-agi/rules/wording";

import { distanceText } from "./places";

export const distanceToAd = (from, { districtId }) =>
  distanceText(from, { ...districtOf(districtId), districtId });

export const sharingOf = (ad) => ({
  text: `${ad.title} · ${priceWithUnit(ad)} · ${placeName(ad)}`,
  path: `/ilan/${ad.id}`,
});

export const ADS = {
  title: TABS.market.title,
  publish: WORDING.publish,
  sold: AD_PAGE_WORDING.sold,
  favourite: WORDING.favourite,
  detail: AD_PAGE_WORDING,
  favourites: {
    title: "Favorilerim",
    empty: {
      title: "Henüz favoriniz yok",
      message: "Beğendiğiniz ilanlardaki kalbe dokunun, burada toplansın.",
    },
  },
};
