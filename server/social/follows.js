import { insertIfNew } from "#server/platform/database/writing.js";
import { breaksRule, forbidden } from "#server/platform/errors.js";
import { toIso } from "#server/platform/http/shapes.js";
import { mapPage } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { blockerIdOf, hasBlocked } from "#server/profiles/blockQueries.js";
import { personOf } from "#server/profiles/person.js";
import { lockAuthor } from "#server/profiles/posting.js";

import { findFollow, findFollowPage } from "./followQueries.js";
import { findProfileFor } from "./profilePage.js";

/** Follows a profile. If the caller already did, it returns that follow and `isNew` is false. */
export function follow(context, { id: followerId }, { followeeId }) {
  if (followeeId === followerId) throw breaksRule("own_profile", "Kendinizi takip edemezsiniz.");

  return atomically(context, async ({ db, now }) => {
    await lockAuthor(db, followerId);
    await findProfileFor(db, null, followeeId);
    if (await hasBlocked(db, followeeId, followerId))
      throw forbidden("blocked", "Bu kişiyi takip edemezsiniz.");
    if (await hasBlocked(db, followerId, followeeId))
      throw breaksRule("blocking", "Bu kişiyi takip etmek için önce engelini kaldırın.");

    const isNew = await insertIfNew(db, "follows", { followerId, followeeId, createdAt: now() });
    const { createdAt } = await findFollow(db, followerId, followeeId);
    return { record: { followerId, followeeId, createdAt: toIso(createdAt) }, isNew };
  });
}

export async function listFollows({ db }, caller, side, profileId, page) {
  if (profileId !== caller?.id) await findProfileFor(db, caller, profileId);
  const blockerId = await blockerIdOf(db, caller);
  return mapPage(await findFollowPage(db, side, profileId, { page, blockerId }), personOf);
}
