import { StyleSheet, Text } from "react-native";

import { useColors } from "#/theme/ThemeProvider";

export default function Icon({ name, size = 22, tone = "text", style }) {
  const box = { fontSize: size, lineHeight: size, width: size, height: size, color: useColors()[tone] };
  // The glyph comes from a style rule, so that it is neither read aloud nor copied as text.
  return <Text aria-hidden dataSet={{ icon: name }} style={[styles.icon, box, style]} />;
}

const styles = StyleSheet.create({ icon: { fontFamily: "Ionicons", flexShrink: 0 } });
