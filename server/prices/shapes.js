import { goingPriceShape, priceFiguresShape } from "#server/ads/shapes.js";
import {
  arrayOf,
  extended,
  integer,
  listOf,
  number,
  orNull,
  record,
  text,
} from "#server/platform/http/shapes.js";

export const priceListShape = listOf(
  extended(goingPriceShape, { categoryId: integer, weekAgo: orNull(number) }),
);

export const productPriceShape = record({
  productId: text,
  productName: text,
  categoryId: integer,
  today: text,
  perKg: orNull(goingPriceShape),
  byProvince: arrayOf(extended(priceFiguresShape, { provinceId: integer })),
  history: arrayOf(extended(priceFiguresShape, { day: text })),
});
