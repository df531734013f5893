import { View } from "react-native";

import { useColors } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import { GROUNDS } from "./Tag";

/** An icon on a tinted, rounded square. */
export default function IconTile({ icon, tone = "primary", size = 38 }) {
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: useColors()[GROUNDS[tone]],
  };
  return (
    <View style={[tile, { alignItems: "center", justifyContent: "center" }]}>
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}
