import { Text as NativeText } from "react-native";

import { FONTS } from "#/theme/fonts";
import { themedStyles } from "#/theme/ThemeProvider";

const TONES = [
  "text",
  "muted",
  "primary",
  "onPrimary",
  "warning",
  "danger",
  "onHeader",
  "onHeaderDisc",
  "onScrim",
  "page",
];

/** `variant` names a size of theme/type, `tone` a colour, and `heading` the level of a heading. */
export default function Text({
  variant = "body",
  tone = "text",
  weight,
  heading,
  isCentred,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      style={[styles[variant], styles[tone], weight && styles[weight], isCentred && styles.centred, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors, { type }) => ({
  ...type,
  ...FONTS,
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
  centred: { textAlign: "center" },
}));
