import { StyleSheet } from "react-native";

import IconButton from "#/components/ui/IconButton";
import { PHOTOS } from "#/text/photos";

export const ZOOM = { step: 2.5, max: 4 };

/** Zooms for those who cannot pinch. `onZoom` gets the scale to go to. */
export default function ZoomButton({ isZoomed, onZoom }) {
  return (
    <IconButton
      icon={isZoomed ? "contract-outline" : "expand-outline"}
      label={isZoomed ? PHOTOS.zoomOut : PHOTOS.zoomIn}
      onPress={() => onZoom(isZoomed ? 1 : ZOOM.step)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { position: "absolute", right: 16, bottom: 16 } });
