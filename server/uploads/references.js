import { invalid } from "#server/platform/errors.js";

import { uploadAt, addressOf } from "./addresses.js";
import { deleteUses, insertUses, markShown, markUnusedIfFree, markUsed } from "./queries.js";

// References to uploads, from an ad, a profile, a draft or a report. An upload with no
// reference is deleted after a week. `holderId` names the referring record; call these within its
// transaction.

export async function removeUploadReferences({ db, now }, holderId) {
  const uploadIds = await deleteUses(db, holderId);
  if (uploadIds.length > 0) await markUnusedIfFree(db, uploadIds, now());
}

/** Makes a record refer to those of `urls` that are the owner's uploads, and no others. Returns the rest. */
export async function setUploadReferences(context, { holderId, ownerId, urls, purpose = "photo" }) {
  await removeUploadReferences(context, holderId);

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

  const referenced = found.map(addressOf);
  return urls.filter((url) => !referenced.includes(url));
}

/**
 * Makes a post or profile refer to all of `urls`, or refuses `field` if one is not its author's upload.
 * From then on, others can open them only while something public shows them.
 */
export async function attachUploads(context, { field, ...record }) {
  const missing = await setUploadReferences(context, record);
  if (missing.length > 0) throw invalid({ [field]: "Bir fotoğraf bulunamadı. Kaldırıp yeniden yükleyin." });
  if (record.urls.length > 0) await markShown(context.db, record.holderId);
}
