import { amountField, ofEachAdField, productField, readAdPrice } from "../adFields.js";
import { OWN_AD_GROUPS } from "../adLife.js";
import { TERMS } from "../adTerms.js";
import { AD_LIMITS, SEARCH_LIMITS } from "../limits.js";
import { readLira } from "../money.js";
import { PRICE_LIST_FIELDS } from "../priceList.js";
import { accept, reject } from "../reading.js";
import {
  baseField,
  categoryField,
  changesOf,
  districtField,
  idField,
  provinceField,
  readField,
} from "./fields.js";
import { areaFields, pageField, searchField } from "./query.js";
import { array, boolean, number, object, string } from "./yup.js";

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

function readTerms(typed) {
  const terms = typed.split(",").map((term) => term.trim());
  return terms.every((term) => TERMS.includes(term))
    ? accept(terms)
    : reject(`Koşulları virgülle ayırarak şunlardan seçin: ${TERMS.join(", ")}.`);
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
  per: string().oneOf(["kg", "auto"]),
  ...areaFields(),
  minKg: number()
    .integer()
    .min(0)
    .max(SEARCH_LIMITS.minKg)
    .meta({ description: "The least weight of the lot" }),
  terms: readField(readTerms).meta({ description: "Separated by commas. All must hold" }),
  q: searchField(),
  exact: boolean().meta({ description: "Searches for `q` as it is typed, without corrections" }),
  owner: idField(),
});

export const adListQuery = adFilterSchema.shape({
  sort: string().oneOf(["newest", "price_asc", "price_desc", "nearest"]),
  near: adFilterSchema.fields.near.when("sort", {
    is: "nearest",
    then: (near) => near.required("Yakınlığa göre sıralamak için konum gerekir."),
  }),
  page: pageField(),
});

export const adSuggestionQuery = adFilterSchema.omit(["exact"]);

export const ownAdListQuery = object({ status: string().oneOf(OWN_AD_GROUPS), page: pageField() });

export const favouriteParams = object({ adId: idField().required() });
