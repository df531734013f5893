import { toIso } from "#server/platform/http/shapes.js";
import { toPerson } from "#server/profiles/person.js";
import { findProfiles } from "#server/profiles/queries.js";

/** A person as moderators see them: with the account's age and standing. */
export const toParty = (profile) => ({
  ...toPerson(profile),
  createdAt: toIso(profile.createdAt),
  suspendedAt: toIso(profile.suspendedAt),
});

/** Reads these profiles at once, and returns a lookup that gives null for an erased one. */
export async function loadParties(db, ids) {
  const known = [...new Set(ids.filter(Boolean))];
  const profiles = known.length > 0 ? await findProfiles(db, known) : [];
  const parties = new Map(profiles.map((profile) => [profile.id, toParty(profile)]));
  return (id) => parties.get(id) ?? null;
}
