import { fromTermBits, TERMS, toTermBits } from "./adTerms.js";
import { readDay } from "./days.js";
import { AD_LIMITS } from "./limits.js";
import { formatLira, formatLiraAmount, readLira, toKurus, toLira } from "./money.js";
import { formatDecimal } from "./numbers.js";
import { CONTENT_UNITS, PACKED_UNITS, readPack } from "./packs.js";
import { reject } from "./reading.js";
import {
  categoryField,
  lineField,
  photosField,
  placeFields,
  readField,
  textField,
} from "./schemas/fields.js";
import { array, string } from "./schemas/yup.js";
import { readQuantity, unitProblem, UNITS } from "./units.js";

/**
 * An ad as the API returns it: the fields of `AD_FIELDS`, and these.
 *
 * @typedef {object} Ad
 * @property {string} id
 * @property {string} ownerId
 * @property {object} owner The seller's public details
 * @property {"active" | "sold" | "hidden"} status See adLife.js
 * @property {string} createdAt
 * @property {string} publishedAt What "newest" sorts by
 * @property {string} updatedAt When its days last started
 * @property {string | null} priceChangedAt When its price, unit or pack last changed
 * @property {boolean} [isFavourite] For a signed-in caller
 */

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

/** A number that may be typed with its unit, which must be the one that `unitOf` finds in the form. */
export const amountField = (read, unitOf) =>
  readField(read, "number").test("unit", (value, { originalValue, parent, createError }) => {
    const message = typeof value === "number" && unitProblem(read(originalValue).unit, unitOf(parent));
    return !message || createError({ message });
  });

export const priceField = (unitOf) => amountField(readAdPrice, unitOf).required("Fiyatı yazın.");

export const productField = () => lineField({ max: 60 });

const PACK_SHAPE = {
  type: "object",
  properties: { amount: { type: "number" }, unit: { type: "string", enum: CONTENT_UNITS } },
};

// A pack whose amount is left blank, or whose ad is no longer sold in packs, is no pack.
const packField = () =>
  readField(readPack, "object")
    .meta({ jsonSchema: PACK_SHAPE })
    .transform((pack) => (pack?.amount === "" ? null : pack))
    .when("unit", ([unit], pack) =>
      !unit || PACKED_UNITS.includes(unit) ? pack : pack.transform(() => null),
    );

const termsField = () =>
  array(string().required().oneOf(TERMS, "Listedeki koşullardan seçin.")).transform((terms) =>
    terms?.every?.((term) => TERMS.includes(term)) ? fromTermBits(toTermBits(terms)) : (terms ?? []),
  );

const quantityField = () => amountField(readAdQuantity, ({ unit }) => unit);

const minOrderField = () =>
  quantityField().test("within", (minOrder, { parent: { quantity }, createError }) => {
    if (!(typeof quantity === "number" && typeof minOrder === "number" && minOrder > quantity)) return true;
    return createError({
      message: `En az sipariş (${formatDecimal(minOrder)}), eldeki miktardan çok olamaz.`,
    });
  });

const AS_JSON = { toColumn: JSON.stringify, fromColumn: JSON.parse };
const AS_THOUSANDTHS = { toColumn: (value) => Math.round(value * 1000), fromColumn: (value) => value / 1000 };

/**
 * What a seller says about an ad. The form, the API and the database all follow this table.
 *
 * - `schema` validates the field, and `shape` is its JSON Schema in a response.
 * - `blank` is its value in a new form; without one the form leaves it out. `toTyped` writes a
 *   saved value as the form shows it.
 * - `column` names its column where that differs, and `toColumn` and `fromColumn` convert a value
 *   that is not null. `absent` is stored when the field is not sent, in place of null.
 * - `example` is a valid value, other than the blank one, for the round-trip test.
 */
export const AD_FIELDS = {
  title: {
    schema: lineField(AD_LIMITS.title).required("İlanınıza bir başlık yazın."),
    shape: { type: "string" },
    blank: "",
    example: "Bu yılın mahsulü",
  },
  categoryId: {
    schema: categoryField("product").required("Kategori seçin."),
    shape: { type: "integer" },
    blank: null,
    example: 3,
  },
  // The server knows the catalogue, checks a chosen product and reads it from the title otherwise.
  productId: {
    schema: productField(),
    shape: { type: "string", nullable: true },
    blank: null,
    example: "domates",
  },
  description: {
    schema: textField(AD_LIMITS.description).required("Ürününüzü kısaca anlatın."),
    shape: { type: "string" },
    blank: "",
    example: "Günlük kesim.\nSeradan teslim.",
  },
  price: {
    schema: priceField(({ unit }) => unit),
    shape: { type: "number" },
    blank: "",
    toTyped: formatLiraAmount,
    column: "priceKurus",
    toColumn: toKurus,
    fromColumn: toLira,
    example: 1250.5,
  },
  unit: {
    schema: string().required("Birim seçin.").oneOf(UNITS, "Birim seçin."),
    shape: { type: "string" },
    blank: "kg",
    example: "crate",
  },
  pack: {
    schema: packField(),
    shape: { ...PACK_SHAPE, nullable: true },
    blank: null,
    toTyped: ({ amount, unit }) => ({ amount: formatDecimal(amount), unit }),
    ...AS_JSON,
    example: { amount: 12.5, unit: "kg" },
  },
  quantity: {
    schema: quantityField(),
    shape: { type: "number", nullable: true },
    blank: "",
    toTyped: formatDecimal,
    column: "quantityThousandths",
    ...AS_THOUSANDTHS,
    example: 1200.125,
  },
  minOrder: {
    schema: minOrderField(),
    shape: { type: "number", nullable: true },
    blank: "",
    toTyped: formatDecimal,
    column: "minOrderThousandths",
    ...AS_THOUSANDTHS,
    example: 2.5,
  },
  readyOn: {
    schema: readField(readDay),
    shape: { type: "string", nullable: true },
    blank: null,
    example: "2027-06-15",
  },
  terms: {
    schema: termsField(),
    shape: { type: "array", items: { type: "string" } },
    blank: [],
    toColumn: toTermBits,
    fromColumn: fromTermBits,
    absent: [],
    example: ["negotiable", "delivers"],
  },
  photos: {
    schema: photosField(AD_LIMITS.photos),
    shape: { type: "array", items: { type: "string" } },
    ...AS_JSON,
    absent: [],
  },
  provinceId: { schema: placeFields.provinceId, shape: { type: "integer" }, blank: null, example: 7 },
  districtId: { schema: placeFields.districtId, shape: { type: "integer" }, blank: null, example: 1492 },
};

/** One property of every field that has it, by the field's name. */
export function ofEachAdField(property) {
  const fields = Object.entries(AD_FIELDS).filter(([, field]) => property in field);
  return Object.fromEntries(fields.map(([name, field]) => [name, field[property]]));
}

export const BLANK_AD_FORM = ofEachAdField("blank");

/** The form's values for a saved ad. */
export function toTypedAd(ad) {
  const typed = Object.entries(BLANK_AD_FORM).map(([name, blank]) => {
    const { toTyped = (value) => value } = AD_FIELDS[name];
    return [name, (ad[name] ?? null) === null ? blank : toTyped(ad[name])];
  });
  return Object.fromEntries(typed);
}
