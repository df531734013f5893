import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "#/theme/ThemeProvider";

/** A decorative Ionicon. Write `name` out in full: the web build finds the icons in use by their names. */
export default function Icon({ name, size = 22, tone = "text", style }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} style={style} aria-hidden />;
}
