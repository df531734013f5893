import { READER_VERSION } from "@tarim-agi/rules/search/version";

import { allKinds } from "#server/platform/kinds.js";
import { atomically } from "#server/platform/transactions.js";

import { indexRecords } from "./entryQueries.js";
import { countRecords, findVersions, inBulk, lockNextRecords, saveVersion } from "./rebuildQueries.js";

const BATCH = 2500;
const REPORT_FROM = 500;
const REPORT_EVERY = 10_000;

export const allSearchIndexes = () => allKinds().flatMap(({ searchIndex }) => searchIndex ?? []);

const versionOf = (index) => `${READER_VERSION} ${index.revision}`;

function rebuildBatch(context, index, after) {
  return atomically(context, async ({ db }) => {
    const records = await lockNextRecords(db, index, { after, limit: BATCH });
    await indexRecords(db, index, index.reread ? await index.reread(db, records) : records);
    return records;
  });
}

async function rebuild(context, index, report) {
  const total = await countRecords(context.db, index);
  const count = (number) => number.toLocaleString("en");
  let [records, done] = [[], 0];
  do {
    if (done % REPORT_EVERY === 0 && total >= REPORT_FROM)
      report(`Building the search index of ${index.source}: ${count(done)} of ${count(total)}`);
    records = await rebuildBatch(context, index, records.at(-1)?.[index.key]);
    done += records.length;
  } while (records.length === BATCH);
}

/**
 * Rebuilds an index unless it was built with this release's reader and catalogue. Entries are
 * replaced in place, so other servers go on searching, and a rebuild that is cut short runs again.
 */
export async function rebuildIfStale(context, index, report = console.error) {
  const { db } = context;
  if ((await findVersions(db))[index.table] === versionOf(index)) return;
  await saveVersion(db, index, "unfinished");
  await inBulk(db, index, () => rebuild(context, index, report));
  await saveVersion(db, index, versionOf(index));
}

/** The same for the index of each kind of content. */
export async function rebuildStaleIndexes(context, report) {
  for (const index of allSearchIndexes()) await rebuildIfStale(context, index, report);
}
