import { CRAMPED_BELOW } from "@tarim-agi/rules/metrics";
import { PALETTES } from "@tarim-agi/rules/palettes";
import { createContext, use, useLayoutEffect, useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { applyTextScale, useDrawnScale } from "./fonts";
import { typeAt } from "./type";

const ThemeContext = createContext({ scheme: "light", textScale: 1, fontScale: 1, isCramped: false });

/** `textScale` is the text size chosen in the settings, which multiplies the system's own. */
export function ThemeProvider({ scheme, textScale, children }) {
  useLayoutEffect(() => applyTextScale(textScale), [textScale]);
  const fontScale = useDrawnScale(textScale);
  const isCramped = useWindowDimensions().width < CRAMPED_BELOW.fixed + CRAMPED_BELOW.text * fontScale;
  const theme = useMemo(
    () => ({ scheme, textScale, fontScale, isCramped }),
    [scheme, textScale, fontScale, isCramped],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** "light" or "dark". */
export const useScheme = () => use(ThemeContext).scheme;

export const useColors = () => PALETTES[useScheme()];

/** How many times its usual size text is drawn, by the system's setting and ours together. */
export const useFontScale = () => use(ThemeContext).fontScale;

/** True where zoom or large text leaves a line room for only a few words. */
export const useIsCramped = () => use(ThemeContext).isCramped;

/** Turns `(colors, { type, isCramped }) => styles` into a hook. Each theme's sheet is made once. */
export function themedStyles(define) {
  const sheets = {};
  return function useStyles() {
    const { scheme, textScale, isCramped } = use(ThemeContext);
    const key = scheme + textScale + isCramped;
    sheets[key] ??= StyleSheet.create(
      define(PALETTES[scheme], { type: typeAt(textScale, isCramped), isCramped }),
    );
    return sheets[key];
  };
}
