import { StyleSheet } from "react-native";

import IconButton from "#/components/ui/IconButton";
import { VStack } from "#/components/ui/Stacks";
import { MAP } from "#/text/explore";
import { GAP } from "#/theme/metrics";

import { canZoom, confined, COUNTRY, viewAround } from "./viewport";

export default function MapControls({ view, frame, onMove }) {
  const zoomBy = (steps) => ({
    disabled: !canZoom(view, steps),
    tone: canZoom(view, steps) ? "text" : "muted",
    onPress: () => onMove(confined({ ...view, zoom: view.zoom + steps })),
  });

  return (
    <VStack gap={8} style={styles.controls}>
      <IconButton icon="add" label={MAP.zoomIn} {...zoomBy(1)} />
      <IconButton icon="remove" label={MAP.zoomOut} {...zoomBy(-1)} />
      <IconButton
        icon="scan-outline"
        label={MAP.wholeCountry}
        onPress={() => onMove(viewAround(COUNTRY, frame))}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  // Above the line that credits the map's makers.
  controls: { position: "absolute", right: GAP, bottom: 40, pointerEvents: "box-none" },
});
