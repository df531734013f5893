import { categoryOf } from "@tarim-agi/rules/categories";
import { isModerated, withCause, withoutCause } from "@tarim-agi/rules/hiding";
import { sql } from "kysely";

import { toIso } from "#server/platform/http/shapes.js";
import { allKinds } from "#server/platform/kinds.js";

import { readOwnProfile } from "./actions.js";
import { findProfile, lockProfile, updateProfile } from "./queries.js";
import { PROFILE_INDEX } from "./searchIndex.js";

/** The cause under which listings follow a profile's change, if they do. Reports hide the page alone. */
function causeForListings(before, after, cause) {
  if (cause === "deletion_request") return cause;
  return isModerated(before) === isModerated(after) ? undefined : "owner_moderated";
}

const changeCause =
  (change, verb) =>
  async (context, { id }, cause) => {
    const before = await lockProfile(context.db, id);
    const after = { hiddenBy: change(before.hiddenBy, cause) };
    await updateProfile(context.db, id, after);

    const listingCause = causeForListings(before, after, cause);
    if (!listingCause) return;
    for (const kind of allKinds().filter(({ isListing }) => isListing))
      await kind[verb](context, { ownerId: id }, listingCause);
  };

export default {
  name: "profile",
  table: "profiles",
  ownerColumn: "id",
  label: "Profiliniz",
  isListing: false,
  hasPhotos: true,
  isPublic: () => sql`(profiles."hiddenBy" = 0 and profiles.type is not null)`,
  searchIndex: PROFILE_INDEX,
  hide: changeCause(withCause, "hide"),
  restore: changeCause(withoutCause, "restore"),

  async findContent({ db }, id) {
    const row = await findProfile(db, id);
    if (!row?.type) return null;
    const { displayName, description, photoUrl, profession, website, phone } = row;
    const photos = photoUrl ? [photoUrl] : [];
    return { title: displayName, text: description, photos, profession, website, phone };
  },

  async export(context, id) {
    const profile = await readOwnProfile(context, id);
    const interestNames = profile.interests.map((categoryId) => categoryOf(categoryId).name);
    return { profile: { ...profile, verifiedAt: toIso(profile.verifiedAt), interestNames } };
  },
};
