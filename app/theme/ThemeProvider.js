import { PALETTES } from "@tarim-agi/rules/palettes";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";

const SchemeContext = createContext("light");

export function ThemeProvider({ scheme, children }) {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

/** "light" or "dark". */
export const useScheme = () => use(SchemeContext);

export const useColors = () => PALETTES[useScheme()];

/** Turns styles written in terms of colours into a hook. Each theme's sheet is made once. */
export function themedStyles(define) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(define(PALETTES[scheme]));
    return sheets[scheme];
  };
}
