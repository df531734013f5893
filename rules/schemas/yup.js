import { setLocale } from "yup";

// Schemas import yup from here, so that no English default can reach a user.
export const INVALID = "Bu değer geçerli değil.";
const REQUIRED = "Bu alanı doldurun.";

setLocale({
  mixed: {
    default: INVALID,
    notType: INVALID,
    oneOf: INVALID,
    required: REQUIRED,
    defined: REQUIRED,
    notNull: REQUIRED,
  },
  string: { uuid: INVALID, matches: INVALID, min: INVALID, max: "En çok ${max} karakter yazabilirsiniz." },
  number: { integer: INVALID, min: "En az ${min} olmalı.", max: "En çok ${max} olabilir." },
  array: { min: "En az ${min} seçim yapın.", max: "En çok ${max} seçim yapabilirsiniz." },
});

export { array, boolean, mixed, number, object, string, ValidationError } from "yup";
