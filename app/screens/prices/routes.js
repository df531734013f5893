import { PRICES } from "#/text/prices";

export default [
  { name: "GoingPrices", path: "fiyatlar", title: PRICES.title },
  { name: "ProductPrice", path: "fiyatlar/:productId", title: PRICES.title },
];
