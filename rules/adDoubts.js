import { contentOf, pricePerKg } from "./packs.js";

const TIMES_OFF = 10;

// Few things cost this much by the kilogram, but an animal or a machine with the wrong unit does.
const HIGHEST_USUAL_KILO_PRICE = 10_000;

const timesApart = (one, other) => Math.max(one / other, other / one);

const isFarFrom = (price, usual) => timesApart(price, usual) >= TIMES_OFF;

const priceOfContent = (ad) => ad.price / contentOf(ad).amount;

/**
 * What to ask a seller about before an ad is saved: "unit", "goingPrice", "earlierPrice", "kiloPrice"
 * or null. `product` is the catalogue's entry, `perKg` its going price, and `earlier` the ad before
 * this edit; each may be missing. An edit is asked only about what it changes.
 */
export function doubtAbout(ad, { product, perKg, earlier }) {
  const isOddUnit = product && !product.units.includes(ad.unit);
  if (isOddUnit && (ad.unit !== earlier?.unit || product.id !== earlier.productId)) return "unit";

  const isComparable = earlier && contentOf(earlier).unit === contentOf(ad).unit;
  if (isComparable && priceOfContent(earlier) === priceOfContent(ad)) return null;

  const kiloPrice = pricePerKg(ad);
  const usual = kiloPrice && perKg?.median;
  if (usual && isFarFrom(kiloPrice, usual)) return "goingPrice";
  if (isComparable && isFarFrom(priceOfContent(ad), priceOfContent(earlier))) {
    const isCorrection = usual && timesApart(kiloPrice, usual) < timesApart(pricePerKg(earlier), usual);
    return isCorrection ? null : "earlierPrice";
  }
  return !usual && kiloPrice > HIGHEST_USUAL_KILO_PRICE ? "kiloPrice" : null;
}
