import { GAP } from "@tarim-agi/rules/metrics";
import { StyleSheet, View } from "react-native";

import IconButton from "#/components/ui/IconButton";
import { MAP } from "#/text/explore";

import { canZoom, confined, COUNTRY, viewAround } from "./viewport";

const LOWEST_FOR_A_COLUMN = 260;

export default function MapControls({ view, frame, onMove }) {
  const zoomBy = (steps) => ({
    disabled: !canZoom(view, steps),
    tone: canZoom(view, steps) ? "text" : "muted",
    onPress: () => onMove(confined({ ...view, zoom: view.zoom + steps })),
  });

  return (
    <View style={[styles.controls, frame.height < LOWEST_FOR_A_COLUMN && styles.inARow]}>
      <IconButton icon="add" label={MAP.zoomIn} {...zoomBy(1)} />
      <IconButton icon="remove" label={MAP.zoomOut} {...zoomBy(-1)} />
      <IconButton
        icon="scan-outline"
        label={MAP.wholeCountry}
        onPress={() => onMove(viewAround(COUNTRY, frame))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the line that credits the map's makers.
  controls: { position: "absolute", right: GAP, bottom: 40, gap: 8, pointerEvents: "box-none" },
  inARow: { flexDirection: "row" },
});
