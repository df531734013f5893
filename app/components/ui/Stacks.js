import { GAP } from "@tarim-agi/rules/metrics";
import { StyleSheet, View } from "react-native";

/** Children one below the other. With `fills` it takes the room that its row leaves. */
export function VStack({ gap = GAP, fills, style, ...props }) {
  return <View style={[{ gap }, fills && styles.fills, style]} {...props} />;
}

/** Children side by side, centred on one line; with `wraps`, on as many as they need. */
export function HStack({ gap = 8, wraps, isSpread, fills, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap },
        wraps && styles.wraps,
        isSpread && styles.spread,
        fills && styles.fills,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wraps: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  fills: { flex: 1, minWidth: 0 },
});

/**
 * For a child of a row: take an equal share of it, give way when it is short of room, or,
 * as one of two fields in a row that wraps, take a line of its own.
 */
export const FLEX = StyleSheet.create({
  share: { flex: 1, minWidth: 0 },
  field: { flexGrow: 1, flexBasis: 120, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
