import { LAND_CATEGORY, MACHINE_CATEGORY } from "./categories.js";

const LIVESTOCK_CATEGORY = 11;
const FERTILISER_CATEGORY = 14;

const TOO_BULKY_TO_POST = ["ton", "bale", "decare", "head", "hive"];

const isNoneOf =
  (...ids) =>
  ({ categoryId }) =>
    !ids.includes(categoryId);
const isProduce = isNoneOf(MACHINE_CATEGORY, LAND_CATEGORY, LIVESTOCK_CATEGORY);

const FITS = {
  negotiable: () => true,
  organic: isProduce,
  delivers: isNoneOf(LAND_CATEGORY),
  ships: (ad) => isProduce(ad) && !TOO_BULKY_TO_POST.includes(ad.unit),
  forRent: ({ categoryId }) => [MACHINE_CATEGORY, LAND_CATEGORY].includes(categoryId),
  minOrder: isNoneOf(MACHINE_CATEGORY, LAND_CATEGORY),
  readyOn: isNoneOf(MACHINE_CATEGORY, FERTILISER_CATEGORY),
};

/** Whether the editor offers a term, `minOrder` or `readyOn` for an ad's category and unit. The API takes any. */
export const fitsAd = (option, ad) => FITS[option](ad);
