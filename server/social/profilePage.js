import { canOfferServices, hasBusinessPage, seesHidden } from "@tarim-agi/rules/permissions";

import { countListedAds } from "#server/ads/queries.js";
import { countPostsOf } from "#server/forums/ownerQueries.js";
import { notFound } from "#server/platform/errors.js";
import { blockerIdOf, hasBlocked } from "#server/profiles/blockQueries.js";
import { contactFor } from "#server/profiles/contact.js";
import { toPublicProfile } from "#server/profiles/publicProfile.js";
import { findProfile } from "#server/profiles/queries.js";
import { countServicesOf } from "#server/services/queries.js";

import { countFollows, findFollow, FOLLOWERS, FOLLOWING } from "./followQueries.js";

// A Member has no business page, so what is left from an earlier type is for its owner alone.
const NO_BUSINESS = { description: null, website: null, profession: null, phone: null };
const NO_HOURS = { hours: null, onCall: false };

export const profileNotFound = () => notFound("Bu profil bulunamadı.");

const isVisible = (profile) => Boolean(profile?.type) && profile.hiddenBy === 0;

const shownPart = (profile) => ({
  ...profile,
  ...(!hasBusinessPage(profile) && NO_BUSINESS),
  ...(!canOfferServices(profile) && NO_HOURS),
});

/** A finished profile that is visible, or a hidden one for its owner and moderators. */
export async function findProfileFor(db, caller, id) {
  const profile = await findProfile(db, id);
  if (isVisible(profile) || (profile?.type && seesHidden(caller, id))) return profile;
  throw profileNotFound();
}

async function countsOf({ db, now }, id, blockerId) {
  const { topicCount, replyCount, solutionCount } = await countPostsOf(db, id);
  return {
    postCount: topicCount + replyCount,
    topicCount,
    replyCount,
    solutionCount,
    followerCount: await countFollows(db, FOLLOWERS, id, blockerId),
    followingCount: await countFollows(db, FOLLOWING, id, blockerId),
    adCount: await countListedAds(db, id, now()),
    serviceCount: (await countServicesOf(db, id)).listed,
  };
}

export async function readProfilePage(context, caller, id) {
  const { db } = context;
  const profile = shownPart(await findProfileFor(db, caller, id));
  const blockerId = await blockerIdOf(db, caller);

  return {
    ...toPublicProfile(profile),
    isFollowed: Boolean(caller && (await findFollow(db, caller.id, id))),
    isBlocked: await hasBlocked(db, blockerId, id),
    ...(await countsOf(context, id, blockerId)),
    ...(await contactFor(context, caller, profile)),
  };
}
