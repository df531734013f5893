import { causesOf } from "@tarim-agi/rules/hiding";

import { toIso } from "#server/platform/http/shapes.js";

import { toPerson } from "./person.js";

/** What a moderator checked, as it stood then: later edits of name or profession leave it alone. */
function badgeOf({ verification, verifiedProfession, verifiedAt, verifiedName }) {
  if (verification !== "verified") return null;
  return { profession: verifiedProfession, verifiedAt: toIso(verifiedAt), name: verifiedName };
}

/** The weekly hours and urgent calls of a row with those columns of a profile. */
export const hoursOf = ({ hours, onCall }) => ({ hours: JSON.parse(hours ?? null), onCall: Boolean(onCall) });

/** A person, and what else their page tells. It never holds the phone: see `contactFor`. */
export function toPublicProfile(profile) {
  return {
    ...toPerson(profile),
    description: profile.description,
    website: profile.website,
    profession: profile.profession,
    ...hoursOf(profile),
    showExactLocation: profile.lat !== null,
    badge: badgeOf(profile),
    hiddenCauses: causesOf(profile.hiddenBy),
    createdAt: toIso(profile.createdAt),
  };
}
