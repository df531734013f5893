import { PALETTES } from "@tarim-agi/rules/palettes";
import { createContext, use, useLayoutEffect } from "react";
import { StyleSheet } from "react-native";

import { applyTextScale, useDrawnScale } from "./fonts";
import { typeAt } from "./type";

const SchemeContext = createContext("light");
const TextScaleContext = createContext(1);

/** `textScale` is the text size chosen in the settings, which multiplies the system's own. */
export function ThemeProvider({ scheme, textScale, children }) {
  useLayoutEffect(() => applyTextScale(textScale), [textScale]);
  return (
    <SchemeContext value={scheme}>
      <TextScaleContext value={textScale}>{children}</TextScaleContext>
    </SchemeContext>
  );
}

/** "light" or "dark". */
export const useScheme = () => use(SchemeContext);

export const useColors = () => PALETTES[useScheme()];

/** How many times its usual size text is drawn, by the system's setting and ours together. */
export const useFontScale = () => useDrawnScale(use(TextScaleContext));

/** Turns styles written in terms of colours and type into a hook. Each theme's sheet is made once. */
export function themedStyles(define) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    const textScale = use(TextScaleContext);
    return (sheets[scheme + textScale] ??= StyleSheet.create(define(PALETTES[scheme], typeAt(textScale))));
  };
}
