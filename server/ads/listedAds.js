import { MINUTE } from "@tarim-agi/rules/time";
import { LRUCache } from "lru-cache";

import { findRowsByKey } from "./listQueries.js";
import { toAd } from "./records.js";

const BYTES_BESIDE_DESCRIPTION = 1200;

// Most lists show ads that were listed a moment ago. An entry's stamp changes with its ad or its
// seller, in the same transaction, so what is kept under a stamp is never stale.
const adsByStamp = new LRUCache({
  maxSize: 10_000_000,
  sizeCalculation: ({ description }) => BYTES_BESIDE_DESCRIPTION + 2 * description.length,
  ttl: 10 * MINUTE,
});

/** The ad of each entry, or undefined for one that has just been taken off the list. Callers must not change them. */
export async function findAdsOfEntries(db, entries, { cutoff }) {
  const ads = entries.map(({ stamp }) => adsByStamp.get(stamp));
  const missing = entries.filter((_, index) => !ads[index]).map(({ publishedAt }) => publishedAt);
  if (missing.length === 0) return ads;

  for (const row of await findRowsByKey(db, { keys: missing, cutoff })) {
    const index = entries.findIndex(({ publishedAt }) => publishedAt === row.publishedAt);
    ads[index] = toAd(row, row.updatedAt);
    adsByStamp.set(entries[index].stamp, ads[index]);
  }
  return ads;
}
