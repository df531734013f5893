import { toIso } from "#server/platform/http/shapes.js";
import { findPhoneViewsBy } from "#server/profiles/phoneViewQueries.js";

import { findAccount, findSessionsOf } from "./queries.js";

/** The account without the hashes of its secrets, which are of use only to an attacker. */
export async function exportAccount({ db }, profileId) {
  const { login, termsAcceptedAt } = await findAccount(db, { profileId });
  const sessions = await findSessionsOf(db, profileId);
  const phoneViews = await findPhoneViewsBy(db, profileId);
  return {
    login,
    termsAcceptedAt: toIso(termsAcceptedAt),
    signIns: sessions.map(({ expiresAt }) => ({ expiresAt: toIso(expiresAt) })),
    phonesViewed: phoneViews.map(({ ownerId, shownAt }) => ({ profileId: ownerId, shownAt: toIso(shownAt) })),
  };
}
