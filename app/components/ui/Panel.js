import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import { themedStyles } from "#/theme/ThemeProvider";

import Touchable from "./Touchable";

/** A raised surface, tappable if it has `to` or `onPress`. With `isFlush` it has no padding. */
export default function Panel({ isFlush, style, ...props }) {
  const styles = useStyles();
  const Surface = props.to || props.onPress ? Touchable : View;
  return <Surface style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADIUS.card, boxShadow: colors.shadow },
  padded: { padding: 14, gap: GAP },
  flush: { overflow: "hidden" },
}));
