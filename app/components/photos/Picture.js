import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/**
 * Fills its parent with the image at `source`, showing `placeholder` until that has loaded. A private
 * one is not stored, and a zoomable one keeps the pixels that its frame has no room for.
 */
export default function Picture({ source, placeholder, fit, label, isPrivate, isZoomable, onError }) {
  return (
    <Image
      source={source}
      placeholder={placeholder}
      placeholderContentFit={fit}
      contentFit={fit}
      cachePolicy={isPrivate ? "none" : "disk"}
      allowDownscaling={!isZoomable}
      onError={onError}
      recyclingKey={source}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
