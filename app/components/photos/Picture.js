import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent with the image at `source`, showing `placeholder` until that has loaded. */
export default function Picture({ source, placeholder, fit, label }) {
  return (
    <Image
      source={source}
      placeholder={placeholder}
      placeholderContentFit={fit}
      contentFit={fit}
      recyclingKey={source}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
