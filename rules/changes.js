// An edit sends `changes`, and `base`: the values that those fields had when its user saw them.

// A list of numbers is a set of ids. The order of any other list counts, as that of photos does.
const comparable = (value) =>
  Array.isArray(value) && value.every(Number.isFinite) ? [...value].sort((a, b) => a - b) : (value ?? null);

const withSortedKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const serialize = (value) => JSON.stringify(comparable(value), withSortedKeys);

export const isSameValue = (a, b) => serialize(a) === serialize(b);

/** The named fields, with null for those that are missing. */
export const pickFields = (values, names) =>
  Object.fromEntries(names.map((name) => [name, values[name] ?? null]));

/** The fields that someone else has changed since `base`, to another value than this edit's. */
export const conflictingFields = (current, changes, base = {}) =>
  Object.keys(changes).filter(
    (name) =>
      Object.hasOwn(base, name) &&
      !isSameValue(current[name], base[name]) &&
      !isSameValue(current[name], changes[name]),
  );

/** Applies to `current` what `changed` added to `base` and removed from it. */
export function mergeSet(current, changed, base) {
  const isRemoved = (item) => base.includes(item) && !changed.includes(item);
  const added = changed.filter((item) => !base.includes(item));
  return [...new Set([...current.filter((item) => !isRemoved(item)), ...added])];
}

/** An ad's amounts mean something only with the fields that say what they count. */
export const UNIT_FIELDS = ["unit", "pack"];
export const PRICING_FIELDS = ["price", ...UNIT_FIELDS, "quantity", "minOrder"];

export const hasSameUnit = (ad, other) => UNIT_FIELDS.every((name) => isSameValue(ad[name], other[name]));

/** The minimum order of an ad whose quantity changes: a buyer may always take all that is left. */
export const minOrderWithin = (quantity, { minOrder }) =>
  quantity && minOrder > quantity ? quantity : minOrder;
