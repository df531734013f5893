import { insertIfNew } from "#server/platform/database/writing.js";
import { breaksRule } from "#server/platform/errors.js";
import { mapPage } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { personOf } from "#server/profiles/person.js";
import { findProfile, lockProfiles } from "#server/profiles/queries.js";

import { findBlockPage } from "./blockQueries.js";
import { deleteFollow } from "./followQueries.js";
import { profileNotFound } from "./profilePage.js";

/** Blocks a profile, and ends the follows between the two in both directions. */
export function block(context, { id: blockerId }, blockedId) {
  if (blockedId === blockerId) throw breaksRule("own_profile", "Kendinizi engelleyemezsiniz.");

  return atomically(context, async ({ db, now }) => {
    // Both locks keep a follow from slipping in.
    await lockProfiles(db, [blockerId, blockedId]);
    // A profile that reports have hidden can still post, so it can still be blocked.
    const blocked = await findProfile(db, blockedId);
    if (!blocked?.type || blocked.deletionRequestedAt) throw profileNotFound();

    await insertIfNew(db, "blocks", { blockerId, blockedId, createdAt: now() });
    await deleteFollow(db, blockerId, blockedId);
    await deleteFollow(db, blockedId, blockerId);
  });
}

export const listBlocks = async ({ db }, caller, page) =>
  mapPage(await findBlockPage(db, caller.id, page), personOf);
