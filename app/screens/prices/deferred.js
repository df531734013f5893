export { default as GoingPrices } from "./GoingPricesScreen";
export { default as ProductPrice } from "./ProductPriceScreen";
