import { View } from "react-native";

import { useColors } from "#/theme/ThemeProvider";

import Icon from "./Icon";

/** The app's mark. */
export default function LeafDisc({ size }) {
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: useColors().headerDisc };
  return (
    <View style={[disc, { alignItems: "center", justifyContent: "center" }]}>
      <Icon name="leaf" size={Math.round(size * 0.52)} tone="onHeaderDisc" />
    </View>
  );
}
