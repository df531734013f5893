import { categoryOf } from "@tarim-agi/rules/categories";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

import { exportAds } from "#server/ads/ownerData.js";
import { exportAccount } from "#server/auth/ownerData.js";
import { exportDrafts } from "#server/drafts/ownerData.js";
import { exportPosts } from "#server/forums/ownerData.js";
import { exportModeration } from "#server/moderation/ownerData.js";
import { exportNotifications } from "#server/notifications/ownerData.js";
import { toIso } from "#server/platform/http/shapes.js";
import { readOwnProfile } from "#server/profiles/actions.js";
import { exportServices } from "#server/services/ownerData.js";
import { exportBlocks, exportFollowers, exportFollows } from "#server/social/ownerData.js";
import { addressOf } from "#server/uploads/addresses.js";
import { findUploadsOf } from "#server/uploads/queries.js";
import { exportVerificationRequests } from "#server/verification/ownerData.js";

/** Puts names beside a record's ids, so that the file can be read without the app. */
const withNames = (record) => ({
  ...record,
  province: provinceOf(record.provinceId)?.name,
  district: districtOf(record.districtId)?.name,
  category: categoryOf(record.categoryId)?.name,
});

async function exportProfile(context, id) {
  const profile = await readOwnProfile(context, id);
  return {
    ...withNames(profile),
    verifiedAt: toIso(profile.verifiedAt),
    interestNames: profile.interests.map((categoryId) => categoryOf(categoryId).name),
  };
}

/** Everything held about a profile. `origin` makes the addresses of its files whole. */
export async function exportOwnData(context, id, origin) {
  const uploads = await findUploadsOf(context.db, id);
  const { ads, favourites } = await exportAds(context, id);
  const { topics, replies } = await exportPosts(context, id);

  return {
    exportedAt: toIso(context.now()),
    account: await exportAccount(context, id),
    profile: await exportProfile(context, id),
    files: uploads.map((upload) => ({ url: origin + addressOf(upload), purpose: upload.purpose })),
    ads: ads.map(withNames),
    favourites,
    services: (await exportServices(context, id)).map(withNames),
    topics: topics.map(withNames),
    replies,
    verificationRequests: await exportVerificationRequests(context, id),
    drafts: await exportDrafts(context, id),
    follows: await exportFollows(context, id),
    followers: await exportFollowers(context, id),
    blocks: await exportBlocks(context, id),
    notifications: await exportNotifications(context, id),
    ...(await exportModeration(context, id)),
  };
}
