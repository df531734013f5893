import { GUTTER, MAX_WIDTH, RAIL_WIDTH, WIDE_FROM } from "@tarim-agi/rules/metrics";
import { useWindowDimensions } from "react-native";

import { useFontScale } from "#/theme/ThemeProvider";

/** How much room a screen has. `column` is the style that centres its content at a named width. */
export function useLayout(size = "reading") {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isWide = width >= WIDE_FROM;
  const gutter = isWide ? 2 * GUTTER : GUTTER;
  const maxWidth = MAX_WIDTH[size] + 2 * gutter;

  return {
    isWide,
    gutter,
    fontScale,
    contentWidth: Math.min(width - (isWide ? RAIL_WIDTH : 0), maxWidth) - 2 * gutter,
    column: { width: "100%", maxWidth, alignSelf: "center", paddingHorizontal: gutter },
  };
}
