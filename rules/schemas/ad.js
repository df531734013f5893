import { amountField, ofEachAdField, productField, readAdPrice } from "../adFields.js";
import { OWN_AD_GROUPS } from "../adLife.js";
import { AD_LIMITS } from "../limits.js";
import { readLira } from "../money.js";
import { PRICE_LIST_FIELDS } from "../priceList.js";
import { baseField, categoryField, changesOf, districtField, idField, provinceField } from "./fields.js";
import { nearField, pageField, searchField } from "./query.js";
import { array, boolean, object, string } from "./yup.js";

export const adSchema = object(ofEachAdField("schema"));
export const newAdSchema = adSchema.shape({ id: idField() });
export const adChangesSchema = changesOf(adSchema);

/** `base` holds the earlier values, by the names of their cells in priceList.js. */
export const priceListSchema = object({
  prices: array(adSchema.pick(PRICE_LIST_FIELDS).partial().shape({ id: idField().required() }).required())
    .required()
    .max(AD_LIMITS.active),
  base: baseField(),
});

function readPriceBound(input) {
  const reading = readLira(input);
  return reading.value > AD_LIMITS.price ? readAdPrice(input) : reading;
}

export const adFilterSchema = object({
  province: provinceField(),
  district: districtField(),
  category: categoryField("product"),
  product: productField(),
  min: amountField(readPriceBound, ({ per }) => per),
  max: amountField(readPriceBound, ({ per }) => per).test(
    "range",
    "En yüksek fiyat, en düşük fiyattan az olamaz.",
    (max, { parent: { min } }) => !(typeof max === "number" && typeof min === "number" && max < min),
  ),
  per: string().oneOf(["kg"]),
  q: searchField(),
  exact: boolean().meta({ description: "Searches for `q` as it is typed, without corrections" }),
  owner: idField(),
});

export const adListQuery = adFilterSchema.shape({
  sort: string().oneOf(["newest", "price_asc", "price_desc", "nearest"]),
  near: nearField().when("sort", {
    is: "nearest",
    then: (near) => near.required("Yakınlığa göre sıralamak için konum gerekir."),
  }),
  page: pageField(),
});

export const adSuggestionQuery = adFilterSchema.omit(["exact"]);

export const ownAdListQuery = object({ status: string().oneOf(OWN_AD_GROUPS), page: pageField() });

export const favouriteParams = object({ adId: idField().required() });
