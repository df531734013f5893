import { fold } from "@tarim-agi/rules/text";

import { usePreferences } from "./preferences";

const KEPT = 6;

export const useRecentSearches = () => usePreferences((preferences) => preferences.recentSearches);

export function rememberSearch(q) {
  if (!q) return;
  const others = usePreferences.getState().recentSearches.filter((other) => fold(other) !== fold(q));
  usePreferences.setState({ recentSearches: [q, ...others].slice(0, KEPT) });
}

export const forgetSearches = () => usePreferences.setState({ recentSearches: [] });
