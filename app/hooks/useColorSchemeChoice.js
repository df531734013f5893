import { PALETTES } from "@tarim-agi/rules/palettes";
import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { refreshProfile } from "#/api/session";
import { applyAppearance } from "#/device/appearance";
import { usePreferences } from "#/stores/preferences";
import { useSession } from "#/stores/session";

/** "light" or "dark", by the user's choice or else the system's. */
export function useColorSchemeChoice() {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;

  useEffect(() => applyAppearance({ choice, scheme, ground: PALETTES[scheme].page }), [choice, scheme]);
  return scheme;
}

/** Applies at once. The account learns of it now, or the next time that it can be reached. */
export function chooseTheme(theme) {
  usePreferences.setState({ theme, isThemeUnsent: true });
  if (useSession.getState().token) refreshProfile().catch(() => {});
}
