import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import { useWindowDimensions } from "react-native";

export const FONTS = {
  regular: { fontFamily: "Inter_400Regular" },
  semibold: { fontFamily: "Inter_600SemiBold" },
  bold: { fontFamily: "Inter_800ExtraBold" },
};

/** Phones multiply this by the system's font size themselves. */
export const textSize = (points, textScale) => points * textScale;

/** Phones have no root size to set: each style carries the scale. */
export function applyTextScale() {}

export const useDrawnScale = (textScale) => useWindowDimensions().fontScale * textScale;

/** True once text can be drawn: in the system's font, should ours fail to load. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || Boolean(error);
}
