import { findDraftsOf } from "./queries.js";
import { toDraft } from "./records.js";

/** A profile's drafts. They need no erasing of their own: they go with the profile's row. */
export async function exportDrafts({ db }, profileId) {
  return (await findDraftsOf(db, profileId))
    .map(toDraft)
    .map(({ changes, isClosed, photoSlots, ...draft }) => draft);
}
