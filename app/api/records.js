import { replaceEqualDeep } from "@tanstack/react-query";
import { validate as isUuid } from "uuid";

// A record is any object with an `id`, at any depth of a response: an ad in a list, its owner, a
// topic's solution. Two with the same uuid are copies of one another.

const isObject = (value) => typeof value === "object" && value !== null;

/** Replaces each record by `change(record)`. Whatever does not change keeps its identity. */
export function mapRecords(data, change) {
  let result = data.id ? change(data) : data;
  for (const key of Object.keys(result)) {
    if (!isObject(result[key])) continue;
    const inner = mapRecords(result[key], change);
    if (inner !== result[key])
      result = Object.assign(Array.isArray(result) ? [...result] : { ...result }, { [key]: inner });
  }
  return result;
}

export function recordsById(data) {
  const records = new Map();
  mapRecords(data, (record) => {
    // Beside a post, a hidden person lacks the photo that the owner and moderators see on the page.
    if (isUuid(record.id) && !record.isHidden) records.set(record.id, record);
    return record;
  });
  return records;
}

// Says where an ad stands in one search, and nothing about the ad.
const OF_THE_LIST = "isMention";

/** A copy with `fresh`'s values, but no field that it lacked: a card does not get a page's phone number. */
export function updateCopy(copy, fresh) {
  if (!fresh) return copy;
  const isSameRecord = (key) => copy[key]?.id && copy[key].id === fresh[key]?.id;
  const shared = Object.keys(copy).filter((key) => key in fresh && key !== OF_THE_LIST && !isSameRecord(key));
  return replaceEqualDeep(copy, { ...copy, ...Object.fromEntries(shared.map((key) => [key, fresh[key]])) });
}
