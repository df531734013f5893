import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Makes what the system draws (keyboard, pickers, the ground behind screens) follow the theme. */
export function applyAppearance({ choice, ground }) {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  setBackgroundColorAsync(ground);
}
