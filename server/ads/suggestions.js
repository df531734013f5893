import { completions } from "@tarim-agi/rules/search/completions";

import { scopeOf } from "./criteria.js";
import { countAds } from "./summary.js";

// Completions that no ad matches are left out, so more are counted than are shown.
const COUNTED = 12;
const SHOWN = 6;

/** What the end of `q` may become, each with the number of ads that it would list under the same filters. */
export async function suggestSearches(context, caller, filters) {
  const scope = await scopeOf(context, caller, filters);
  const count = async (completion) => ({
    ...completion,
    ...(await countAds(context.db, scope, { ...filters, q: completion.q })),
  });

  const waiting = filters.q ? completions(filters.q, { limit: COUNTED }) : [];
  const items = [];
  while (items.length < SHOWN && waiting.length > 0) {
    const counted = await Promise.all(waiting.splice(0, SHOWN - items.length).map(count));
    items.push(...counted.filter(({ count }) => count > 0));
  }
  return { items };
}
