import { INVALID, ValidationError } from "./yup.js";

const SCALARS = ["string", "number", "boolean"];

// Where text or a number belongs, yup's conversions throw on a list or an object instead of refusing it.
function isMisshapen(schema, value) {
  if (value === null || typeof value !== "object") return false;
  if (schema.fields) return misshapenFields(schema, value).length > 0;
  if (schema.innerType)
    return Array.isArray(value) && value.some((item) => isMisshapen(schema.innerType, item));
  return SCALARS.includes(schema.type);
}

// It also mistakes a key such as "toString" for a field of its own.
const misshapenFields = ({ fields }, input) =>
  Object.keys((fields && input) ?? {}).filter(
    (name) => name in Object.prototype || (name in fields && isMisshapen(fields[name], input[name])),
  );

/** Validates input. Returns `{ value }` with the cleaned input, or `{ fields }` with a message per field. */
export function check(schema, input) {
  const misshapen = misshapenFields(schema, input);
  if (misshapen.length > 0) return { fields: Object.fromEntries(misshapen.map((name) => [name, INVALID])) };

  try {
    return {
      value: schema.validateSync(input, { abortEarly: false, stripUnknown: true, disableStackTrace: true }),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    // "photos[2]" belongs beside the photos field.
    for (const { path, message } of error.inner) fields[path.split(/[.[]/)[0]] ??= message;
    return { fields };
  }
}
