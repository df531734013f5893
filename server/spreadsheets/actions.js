import { withChoice } from "@tarim-agi/rules/spreadsheets";

import { editAds, publishAds, readAhead, requireSeller } from "#server/ads/actions.js";
import { toAd } from "#server/ads/records.js";
import { Refusal } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { lockAuthor } from "#server/profiles/posting.js";
import { findProfile } from "#server/profiles/queries.js";

import { findListedAdsOf } from "./queries.js";
import { digestOf } from "./versions.js";

const ATTEMPTS = 3;

const changedMeanwhile = () =>
  new Refusal(
    409,
    "changed_elsewhere",
    "İlanlarınız bu arada değiştiği için hiçbir şey kaydedilmedi. Önizlemeye yeniden bakın.",
  );

async function listedAds({ db, now }, ownerId) {
  const moment = now();
  return (await findListedAdsOf(db, ownerId, moment)).map((row) => toAd(row, moment));
}

export const exportAds = async (context, caller, thread) =>
  thread.writeAds(await listedAds(context, caller.id));

/** All that a plan depends on, besides the file. */
async function stateOf(context, profile) {
  requireSeller(profile);
  const { id, provinceId, districtId } = profile;
  return { seller: { id, provinceId, districtId }, ads: await listedAds(context, id) };
}

const choiceFor = ({ line }, options) =>
  ["keep", "overwrite"].find((choice) => options[choice]?.includes(line));

async function write(context, caller, rows) {
  const toEdit = ({ ad, saved }) =>
    Object.fromEntries(["id", ...Object.keys(saved)].map((name) => [name, ad[name]]));
  await editAds(context, rows.filter(({ action }) => action === "update").map(toEdit));

  // The last row first, so that lists, which show the newest first, have the file's order.
  const created = rows.filter(({ action }) => action === "create").toReversed();
  const ids = await publishAds(
    context,
    caller,
    created.map(({ ad }) => ({ ...ad, id: undefined, productId: undefined })),
  );
  return rows.map((row) =>
    row.action === "create" ? { ...row, ad: { ...row.ad, id: ids[created.indexOf(row)] } } : row,
  );
}

/**
 * Previews a file, and with `options.apply` writes all of its rows or none. Sent again, its new rows
 * match the ads that they made, and change nothing.
 *
 * The plan is made outside the transaction, which on SQLite would hold up every other write. So it
 * is written only if the ads are still as it found them, and is made again if not.
 */
export async function importAds(context, caller, { thread, bytes, options }) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const state = await stateOf(context, await findProfile(context.db, caller.id));
    const plan = await thread.planFile({ bytes, ...state });
    const rows = plan.rows.map((row) => withChoice(row, choiceFor(row, options)));
    const result = { ...plan, rows, preview: digestOf([plan.rows, state.ads.map(({ id }) => id)]) };

    if (!options.apply || rows.every(({ action }) => action === "unchanged")) return result;
    if (options.preview && options.preview !== result.preview) throw changedMeanwhile();
    if (rows.some(({ action }) => action === "error")) return result;

    await readAhead(rows.filter(({ action }) => ["create", "update"].includes(action)).map(({ ad }) => ad));
    const written = await atomically(context, async (context) => {
      const locked = await stateOf(context, await lockAuthor(context.db, caller.id));
      return digestOf(locked) === digestOf(state) && write(context, caller, rows);
    });
    if (written) return { ...result, rows: written };
  }
  throw changedMeanwhile();
}
