import { erasureAt } from "@tarim-agi/rules/deletion";

import { endSessions } from "#server/auth/sessions.js";
import { toParty } from "#server/moderation/parties.js";
import { countOpenReportsAbout } from "#server/moderation/reportQueries.js";
import { notSignedIn } from "#server/platform/errors.js";
import { toIso } from "#server/platform/http/shapes.js";
import { mapPageAsync } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { readOwnProfile } from "#server/profiles/actions.js";
import profileKind from "#server/profiles/kind.js";
import { lockProfile, updateProfile } from "#server/profiles/queries.js";
import { cancelPendingRequest } from "#server/verification/actions.js";

import { findLeavingPage } from "./queries.js";

const CAUSE = "deletion_request";

const toDeletionRequest = ({ id, deletionRequestedAt, allowsEarlyErasure }) => ({
  profileId: id,
  deletionRequestedAt: toIso(deletionRequestedAt),
  erasureAt: toIso(erasureAt(deletionRequestedAt)),
  early: Boolean(allowsEarlyErasure),
});

function withOwnProfile(context, caller, change) {
  return atomically(context, async (context) => {
    const profile = await lockProfile(context.db, caller.id);
    if (!profile) throw notSignedIn();
    return change(context, profile);
  });
}

/** Hides the caller at once and ends their sign-ins. Asking again changes `early`, but not the date. */
export function requestDeletion(context, caller, { early }) {
  return withOwnProfile(context, caller, async (context, { id, deletionRequestedAt }) => {
    const request = {
      deletionRequestedAt: deletionRequestedAt ?? context.now(),
      allowsEarlyErasure: Number(early),
    };
    await updateProfile(context.db, id, { ...request, pushToken: null });
    await profileKind.hide(context, { id }, CAUSE);
    await cancelPendingRequest(context, id);
    await endSessions(context, id);
    return toDeletionRequest({ id, ...request });
  });
}

export function cancelDeletion(context, caller) {
  return withOwnProfile(context, caller, async (context, { id }) => {
    await updateProfile(context.db, id, { deletionRequestedAt: null, allowsEarlyErasure: 0 });
    await profileKind.restore(context, { id }, CAUSE);
    return readOwnProfile(context, id);
  });
}

export async function listDeletionRequests({ db }, query) {
  return mapPageAsync(await findLeavingPage(db, query), async (profile) => ({
    ...toDeletionRequest(profile),
    profile: toParty(profile),
    openReportCount: await countOpenReportsAbout(db, profile.id),
  }));
}
