import { OWN_AD_GROUPS } from "../adLife.js";
import { AD_LIMITS } from "../limits.js";
import { formatLira, readLira } from "../money.js";
import { formatDecimal } from "../numbers.js";
import { reject } from "../reading.js";
import { readQuantity, UNITS } from "../units.js";
import {
  baseField,
  categoryField,
  changesOf,
  districtField,
  idField,
  lineField,
  photosField,
  placeFields,
  provinceField,
  readField,
  textField,
} from "./fields.js";
import { nearField, pageField, searchField } from "./query.js";
import { array, object, string } from "./yup.js";

const positive =
  (read, { name, max, format }) =>
  (input) => {
    const reading = read(input);
    if (reading.value <= 0) return reject(`${name} sıfırdan büyük olmalı.`);
    if (reading.value > max) return reject(`${name} en çok ${format(max)} olabilir.`);
    return reading;
  };

export const readAdPrice = positive(readLira, { name: "Fiyat", max: AD_LIMITS.price, format: formatLira });
export const readAdQuantity = positive(readQuantity, {
  name: "Miktar",
  max: AD_LIMITS.quantity,
  format: formatDecimal,
});

export const adSchema = object({
  title: lineField(AD_LIMITS.title).required("İlanınıza bir başlık yazın."),
  categoryId: categoryField("product").required("Kategori seçin."),
  description: textField(AD_LIMITS.description).required("Ürününüzü kısaca anlatın."),
  price: readField(readAdPrice, "number").required("Fiyatı yazın."),
  unit: string().required("Birim seçin.").oneOf(UNITS, "Birim seçin."),
  quantity: readField(readAdQuantity, "number"),
  photos: photosField(AD_LIMITS.photos),
  ...placeFields,
});

export const newAdSchema = adSchema.shape({ id: idField() });
export const adChangesSchema = changesOf(adSchema);

/** `base` holds the earlier prices, by ad id. */
export const priceListSchema = object({
  prices: array(object({ id: idField().required(), price: adSchema.fields.price }).required())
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
  min: readField(readPriceBound, "number"),
  max: readField(readPriceBound, "number").test(
    "range",
    "En yüksek fiyat, en düşük fiyattan az olamaz.",
    (max, { parent: { min } }) => !(typeof max === "number" && typeof min === "number" && max < min),
  ),
  per: string().oneOf(["kg"]),
  q: searchField(),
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

export const ownAdListQuery = object({ status: string().oneOf(OWN_AD_GROUPS), page: pageField() });

export const favouriteParams = object({ adId: idField().required() });
