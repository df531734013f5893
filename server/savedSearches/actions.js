import { randomUUID } from "node:crypto";

import { TERMS } from "@tarim-agi/rules/adTerms";
import { SAVED_SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import { isSameSearch, tidyFilters } from "@tarim-agi/rules/savedSearches";

import { requireKnownProduct } from "#server/ads/product.js";
import { breaksRule, invalid } from "#server/platform/errors.js";
import { toIso } from "#server/platform/http/shapes.js";
import { idTaken } from "#server/platform/idempotency.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";

import { readSavedFilters } from "./criteria.js";
import { withLastWordFinished } from "./lastWord.js";
import { deleteSearch, findSearchesOf, insertSearch } from "./queries.js";

function toSavedSearch(row) {
  const filters = JSON.parse(row.filters);
  const isPerKg = Boolean(readSavedFilters(filters).criteria?.byWeight);
  return { id: row.id, filters, isPerKg, createdAt: toIso(row.createdAt) };
}

/** An account's saved searches, newest first. */
export async function listSavedSearches({ db }, ownerId) {
  return (await findSearchesOf(db, ownerId)).map(toSavedSearch);
}

/** Validated filters as parameters of `GET /ads` again. */
const toParameters = ({ terms, nearDistrict, ...filters }) =>
  tidyFilters({
    ...filters,
    terms: TERMS.filter((term) => terms?.includes(term)).join(","),
    nearDistrict: filters.radius && nearDistrict,
  });

/** Saves a search. If the caller has it already, that one is returned and `isNew` is false. */
export async function saveSearch(context, caller, { id = randomUUID(), filters: sent, finishLastWord }) {
  const q = finishLastWord ? await withLastWordFinished(context, caller, sent) : sent.q;
  const filters = toParameters({ ...sent, q });
  requireKnownProduct("filters", filters.product);
  if (!readSavedFilters(filters).criteria) throw invalid({ filters: "Aramak için bir kelime yazın." });

  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    const saved = await listSavedSearches(context, caller.id);
    const same = saved.find((search) => search.id === id || isSameSearch(search.filters, filters));
    if (same) return { record: same, isNew: false };

    if (saved.length >= SAVED_SEARCH_LIMITS.perAccount) {
      throw breaksRule(
        "saved_search_limit",
        `En çok ${SAVED_SEARCH_LIMITS.perAccount} arama kaydedebilirsiniz. Önce Profil’deki kayıtlı aramalarınızdan birini silin.`,
      );
    }
    const row = { id, ownerId: caller.id, filters: JSON.stringify(filters), createdAt: context.now() };
    if (!(await insertSearch(context.db, row))) throw idTaken();
    return { record: toSavedSearch(row), isNew: true };
  });
}

export const removeSearch = ({ db }, caller, id) => deleteSearch(db, caller.id, id);
