import { documentTokens } from "@tarim-agi/rules/search/documents";

import { describePerson, PROFILE_SELECTION } from "#server/profiles/searchIndex.js";

function tokensOf({ state, title, description, categoryId, ...owner }) {
  if (state === "deleted") return null;
  return documentTokens({ kind: "service", title, description, categoryId, ...describePerson(owner) });
}

/** @type {import("#server/search/entryQueries.js").SearchIndex} */
export const SERVICE_INDEX = {
  kind: "service",
  table: "serviceSearch",
  source: "services",
  key: "id",
  revision: 1,
  readsProfile: true,
  records: (db) =>
    db
      .selectFrom("services")
      .innerJoin("profiles", "profiles.id", "services.ownerId")
      .select(["services.id", "state", "title", "services.description", "categoryId", ...PROFILE_SELECTION]),
  tokensOf,
};
