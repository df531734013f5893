import { createHash } from "node:crypto";

import { COLUMNS } from "./columns.js";

// An export's Sürüm cell holds a short hash of each other cell of its row. It tells an import
// which values have changed since, and the server keeps nothing about what it exported.

const DIGITS = 6;
const HASHED = Object.values(COLUMNS).filter(({ fields }) => fields);

export const digestOf = (value) => createHash("sha256").update(JSON.stringify(value)).digest("hex");

const hashesOf = (ad) =>
  HASHED.map(({ fields }) =>
    digestOf([ad.id, ad.ownerId, ...fields.map((name) => ad[name] ?? null)]).slice(0, DIGITS),
  );

/** It starts with a letter, so that no spreadsheet takes it for a number. */
export const versionOf = (ad) => `s${hashesOf(ad).join("")}`;

/** The fields in which an ad differs from the export that wrote `version`. All do, if it is damaged. */
export function fieldsChangedSince(version, ad) {
  const hashes = hashesOf(ad);
  const isSame = (index) => version.startsWith(hashes[index], 1 + index * DIGITS);
  return HASHED.flatMap(({ fields }, index) => (isSame(index) ? [] : fields));
}
