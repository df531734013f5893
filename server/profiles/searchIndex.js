import { documentTokens } from "@tarim-agi/rules/search/documents";

/** The columns of a profile by which it, and its owner's services, are found. */
export const SEARCHED_COLUMNS = [
  "type",
  "displayName",
  "profession",
  "verifiedProfession",
  "provinceId",
  "districtId",
];

export const PROFILE_SELECTION = SEARCHED_COLUMNS.map((column) => `profiles.${column}`);

/** Who and where someone is, as `documentTokens` takes it. */
export function describePerson({
  type,
  displayName,
  profession,
  verifiedProfession,
  provinceId,
  districtId,
}) {
  const professions = type === "expert" ? [profession, verifiedProfession].filter(Boolean) : [];
  return { name: displayName, profession: professions.join(", "), provinceId, districtId };
}

/** @type {import("#server/search/entryQueries.js").SearchIndex} */
export const PROFILE_INDEX = {
  kind: "profile",
  table: "profileSearch",
  source: "profiles",
  key: "id",
  revision: 1,
  readsProfile: true,
  records: (db) => db.selectFrom("profiles").select(["profiles.id", ...PROFILE_SELECTION]),
  tokensOf: (profile) =>
    profile.type ? documentTokens({ kind: "profile", ...describePerson(profile) }) : null,
};
