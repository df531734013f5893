import { useIsFocused } from "@react-navigation/native";
import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "#/hooks/useLayout";
import { useColors } from "#/theme/ThemeProvider";

const OVERLAP = 40;

/** The curved header for a `ScrollBody`, whose first card overlaps it. `bar` lies over its top. */
export default function GreenHeader({ size = "reading", bar, children }) {
  const { column } = useLayout(size);
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <LinearGradient colors={useColors().headerGradient} style={styles.header}>
      {isFocused && top > 0 && <StatusBar style="light" />}
      <View style={[column, styles.content, { paddingTop: top + 32 }]}>{children}</View>
      {bar && <View style={styles.bar}>{bar}</View>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: -OVERLAP,
    paddingBottom: OVERLAP + 20,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  content: { gap: GAP },
  bar: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
});
