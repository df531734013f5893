import { invalid } from "#server/platform/errors.js";

import { uploadAt, addressOf } from "./addresses.js";
import { deleteUses, insertUses, markShown, markUnusedIfFree, markUsed } from "./queries.js";

// References to uploads, from an ad, a profile, a draft or a report. An upload with no
// reference is deleted after a week. Call these within the referring record's transaction.

export async function releaseUploads({ db, now }, holderId) {
  const released = await deleteUses(db, holderId);
  if (released.length > 0) await markUnusedIfFree(db, released, now());
}

/** Holds those of `urls` that are the owner's uploads, and no others. Returns the URLs left out. */
export async function holdUploads(context, { holderId, ownerId, urls, purpose = "photo" }) {
  await releaseUploads(context, holderId);

  const named = urls.map(uploadAt).filter((upload) => upload?.purpose === purpose);
  const found =
    named.length > 0
      ? await markUsed(
          context.db,
          { ownerId, purpose },
          named.map(({ id }) => id),
        )
      : [];
  if (found.length > 0)
    await insertUses(
      context.db,
      holderId,
      found.map(({ id }) => id),
    );

  const held = found.map(addressOf);
  return urls.filter((url) => !held.includes(url));
}

/**
 * Holds all of `urls` for a post or profile, or refuses `field`: it takes only its author's own uploads.
 * From then on, others can open them only while something public shows them.
 */
export async function attachUploads(context, { field, ...holding }) {
  const missing = await holdUploads(context, holding);
  if (missing.length > 0) throw invalid({ [field]: "Bir fotoğraf bulunamadı. Kaldırıp yeniden yükleyin." });
  if (holding.urls.length > 0) await markShown(context.db, holding.holderId);
}
