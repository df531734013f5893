import { hasBusinessPage } from "@tarim-agi/rules/permissions";
import { profileSchema } from "@tarim-agi/rules/schemas/profile";

import { invalid, validated } from "#server/platform/errors.js";
import { toIso } from "#server/platform/http/shapes.js";
import { atomically } from "#server/platform/transactions.js";
import { attachUploads } from "#server/uploads/references.js";

import { listingColumns } from "./listing.js";
import { lockAuthor } from "./posting.js";
import { hoursOf, toPublicProfile } from "./publicProfile.js";
import {
  findInterests,
  findLogin,
  findProfile,
  lockProfile,
  replaceInterests,
  updateProfile,
} from "./queries.js";

export async function readOwnProfile({ db }, id) {
  const profile = await findProfile(db, id);
  const { login, codeShownTo } = await findLogin(db, profile.authId);
  return {
    ...profile,
    ...toPublicProfile(profile),
    login,
    declinesPhone: Boolean(profile.declinesPhone),
    needsRecoveryCode: Boolean(codeShownTo),
    lat: profile.lat,
    lng: profile.lng,
    interests: await findInterests(db, id),
    mutedPushes: JSON.parse(profile.mutedPushes),
    suspendedAt: toIso(profile.suspendedAt),
    deletionRequestedAt: toIso(profile.deletionRequestedAt),
  };
}

/** An exact point is stored only while it is shown, on a business page, so that no response can betray a hidden one. */
function exactPoint(profile, changes) {
  // The old farm's point does not move along to another district.
  const kept =
    (changes.districtId ?? profile.districtId) === profile.districtId ? profile : { lat: null, lng: null };
  const {
    lat = kept.lat,
    lng = kept.lng,
    showExactLocation = profile.lat !== null && lat !== null,
  } = changes;
  if (!showExactLocation || !hasBusinessPage({ type: changes.type ?? profile.type }))
    return { lat: null, lng: null };
  if (lat === null || lng === null)
    throw invalid({ showExactLocation: "Tam konumu göstermek için konumunuzu paylaşın." });
  return { lat, lng };
}

const toFlag = (isSet) => (isSet === undefined ? undefined : Number(isSet));

/** Applies validated changes to a profile, and returns its row from before them. */
export function changeProfile(context, id, changes) {
  const {
    interests,
    mutedPushes,
    hours,
    onCall,
    declinesPhone,
    showExactLocation: _isShown,
    ...columns
  } = changes;

  return atomically(context, async (context) => {
    const { db } = context;
    // Emptying a field or switching it off publishes nothing, so a suspended account may do it too.
    const touchesPage = Object.keys(profileSchema.fields).some(
      (field) => field !== "interests" && field in changes && ![null, false].includes(changes[field]),
    );
    const before = await (touchesPage ? lockAuthor(db, id) : lockProfile(db, id));

    // Set-up must be whole, and a later change must leave it so: a new province needs a new district.
    if (touchesPage)
      validated(profileSchema, {
        ...before,
        ...hoursOf(before),
        interests: await findInterests(db, id),
        ...changes,
      });

    const point = exactPoint(before, changes);
    await updateProfile(db, id, {
      ...columns,
      ...point,
      ...listingColumns({ ...before, ...columns, ...point }),
      declinesPhone: toFlag(declinesPhone),
      mutedPushes: mutedPushes && JSON.stringify(mutedPushes),
      hours: hours && JSON.stringify(hours),
      onCall: toFlag(onCall),
    });
    if (interests) await replaceInterests(db, id, interests, context.now());
    if ("photoUrl" in changes) {
      await attachUploads(context, {
        field: "photoUrl",
        holderId: id,
        ownerId: id,
        urls: changes.photoUrl ? [changes.photoUrl] : [],
      });
    }
    return before;
  });
}
