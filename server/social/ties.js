import { breaksRule, forbidden } from "#server/platform/errors.js";
import { toIso } from "#server/platform/http/shapes.js";
import { mapPage } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { personOf } from "#server/profiles/person.js";
import { lockAuthor } from "#server/profiles/posting.js";
import { findProfile, lockProfiles } from "#server/profiles/queries.js";

import { findProfileFor, profileNotFound } from "./profilePage.js";
import {
  BLOCKED,
  deleteTie,
  findPageOfTies,
  findTie,
  FOLLOWERS,
  FOLLOWING,
  hasTie,
  insertTie,
} from "./tieQueries.js";

/** Follows a profile. If the caller already did, it answers that follow and `isNew` is false. */
export function follow(context, caller, { followeeId }) {
  if (followeeId === caller.id) throw breaksRule("own_profile", "Kendinizi takip edemezsiniz.");

  return atomically(context, async ({ db, now }) => {
    await lockAuthor(db, caller.id);
    await findProfileFor(db, null, followeeId);
    if (await hasTie(db, BLOCKED, followeeId, caller.id))
      throw forbidden("blocked", "Bu kişiyi takip edemezsiniz.");
    if (await hasTie(db, BLOCKED, caller.id, followeeId))
      throw breaksRule("blocking", "Bu kişiyi takip etmek için önce engelini kaldırın.");

    const isNew = await insertTie(db, FOLLOWING, caller.id, followeeId, now());
    const { createdAt } = await findTie(db, FOLLOWING, caller.id, followeeId);
    return { record: { followerId: caller.id, followeeId, createdAt: toIso(createdAt) }, isNew };
  });
}

export const unfollow = ({ db }, caller, followeeId) => deleteTie(db, FOLLOWING, caller.id, followeeId);

/** Blocks a profile, and ends the follows between the two in both directions. */
export function block(context, caller, blockedId) {
  if (blockedId === caller.id) throw breaksRule("own_profile", "Kendinizi engelleyemezsiniz.");

  return atomically(context, async ({ db, now }) => {
    // Both locks keep a follow from slipping in.
    await lockProfiles(db, [caller.id, blockedId]);
    // A profile that reports have hidden can still post, so it can still be blocked.
    const blocked = await findProfile(db, blockedId);
    if (!blocked?.type || blocked.deletionRequestedAt) throw profileNotFound();

    await insertTie(db, BLOCKED, caller.id, blockedId, now());
    for (const tie of [FOLLOWERS, FOLLOWING]) await deleteTie(db, tie, caller.id, blockedId);
  });
}

export const unblock = ({ db }, caller, blockedId) => deleteTie(db, BLOCKED, caller.id, blockedId);

export async function listTies({ db }, caller, tie, profileId, page) {
  if (profileId !== caller?.id) await findProfileFor(db, caller, profileId);
  return mapPage(await findPageOfTies(db, tie, profileId, page), personOf);
}
