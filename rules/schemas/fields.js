import { categoryOf } from "../categories.js";
import { formatDecimal } from "../numbers.js";
import { districtOf, provinceOf } from "../places.js";
import { reject } from "../reading.js";
import { countCharacters, plainLine, tidyLine, tidyText } from "../text.js";
import { array, mixed, number, string } from "./yup.js";

// Far more than any number or address, and little enough to be read at once.
const LONGEST_READ = 1000;

const isTooLong = (input) => input.length > LONGEST_READ;
const isBlank = (input) => typeof input === "string" && !isTooLong(input) && plainLine(input) === "";

// One visible character can join any number of emoji; this bounds what is stored.
const CODE_UNITS_PER_CHARACTER = 12;

function bounded(tidy, { min = 0, max }) {
  const tooLong = `En çok ${formatDecimal(max)} karakter yazabilirsiniz.`;
  return string()
    .transform((value) => (typeof value === "string" ? tidy(value) || null : value))
    .nullable()
    .meta({ jsonSchema: { minLength: min, maxLength: max } })
    .test({
      name: "length",
      skipAbsent: true,
      test(value, { createError }) {
        const length = value.length > max * CODE_UNITS_PER_CHARACTER ? Infinity : countCharacters(value);
        if (length < min) return createError({ message: `En az ${min} karakter yazın.` });
        return length <= max || createError({ message: tooLong });
      },
    });
}

/** Text of one line, or of several. Left blank it is null, unless it is made `required`. */
export const lineField = (limits) => bounded(tidyLine, limits);
export const textField = (limits) => bounded(tidyText, limits);

/**
 * A field that `reader` turns from what was typed into what is stored, with the reader's own
 * message where it cannot. Left blank it is null.
 */
export function readField(reader, type = "string") {
  const read = (input) => (isTooLong(input) ? reject("Yazdığınız çok uzun.") : reader(input));
  const isReadable = (input) => input !== null && ["string", type].includes(typeof input);
  return mixed()
    .transform((input) => {
      if (isBlank(input)) return null;
      return isReadable(input) ? (read(input).value ?? input) : input;
    })
    .nullable()
    .meta({ jsonSchema: { type } })
    .test({
      name: "readable",
      skipAbsent: true,
      test(_value, { originalValue, createError }) {
        if (!isReadable(originalValue)) return false;
        const { problem } = read(originalValue);
        return !problem || createError({ message: problem });
      },
    });
}

export const idField = () =>
  string()
    .lowercase()
    .matches(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

// Pickers on the web return strings, and "" for no choice.
export const choiceField = (message, isKnown) =>
  number()
    .transform((value, input) => (isBlank(input) ? null : value))
    .typeError(message)
    .nullable()
    .test({ name: "known", message, skipAbsent: true, test: isKnown });

export const categoryField = (kind) =>
  choiceField("Listeden bir kategori seçin.", (id) => categoryOf(id)?.kind === kind);
export const provinceField = () => choiceField("Listeden bir il seçin.", (id) => Boolean(provinceOf(id)));
export const districtField = () => choiceField("Listeden bir ilçe seçin.", (id) => Boolean(districtOf(id)));

export const placeFields = {
  provinceId: provinceField().required("İl seçin."),
  districtId: districtField()
    .required("İlçe seçin.")
    .test("in-province", "Bu ilçe seçtiğiniz ile bağlı değil.", (id, { parent }) => {
      const district = districtOf(id);
      return !district || !parent.provinceId || district.provinceId === parent.provinceId;
    }),
};

const withoutRepeats = (items) => (Array.isArray(items) ? [...new Set(items)] : items);

/** A list in which repeats count once. */
export const setField = (item) => array(item).transform(withoutRepeats);

export const uploadField = () => string().max(100);

export const photosField = (max) =>
  setField(uploadField().required()).max(max, `En çok ${max} fotoğraf ekleyebilirsiniz.`);

/** The values that an edit's fields had when its user saw them. */
export const baseField = () =>
  mixed((input) => typeof input === "object" && !Array.isArray(input)).meta({
    description:
      "The values that the sent fields had when they were read. If one has changed since, the answer is 409",
    jsonSchema: { type: "object" },
  });

/** What a `PUT` takes: any of a record's fields, and their `base`. */
export const changesOf = (schema) => schema.partial().shape({ base: baseField() });
