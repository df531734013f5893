import { DISTRICTS } from "@tarim-agi/rules/places";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import Text from "#/components/ui/Text";

import { gather, toScreen } from "./viewport";

const FROM_ZOOM = { provinces: 4.5, districts: 7.2 };
const GAP = 64;
const LABEL = { width: 140, height: 16, letterWidth: 6.5 };
const EDGE = 6;
const PIN_RADIUS = 18;
// A district's centre often has a pin on it.
const BELOW_PIN = 28;

const halfWidth = (name) => (name.length * LABEL.letterWidth) / 2;

const fitsIn = ({ width, height }, { name, x, y }) =>
  Math.min(x, width - x) > halfWidth(name) + EDGE && Math.min(y, height - y) > LABEL.height / 2 + EDGE;

const covers = (pin, { name, x, y }) =>
  Math.abs(pin.x - x) < PIN_RADIUS + halfWidth(name) && Math.abs(pin.y - y) < PIN_RADIUS + LABEL.height / 2;

/** The drawn map's lettering: provinces from afar and districts from close by, as many as have room. */
export default function PlaceNames({ provinces, markers, view, frame }) {
  const showsDistricts = view.zoom >= FROM_ZOOM.districts;
  // In steps, so that a pinch does not sort a thousand names for each frame.
  const step = Math.floor(view.zoom * 2) / 2;
  const places = useMemo(() => {
    if (step < FROM_ZOOM.provinces) return [];
    return gather(showsDistricts ? DISTRICTS : provinces, step, GAP).map(([first]) => first);
  }, [provinces, showsDistricts, step]);

  const pins = markers.map((marker) => toScreen(marker, view, frame));
  const labels = places
    .map(({ id, name, ...point }) => {
      const { x, y } = toScreen(point, view, frame);
      return { id, name, x, y: showsDistricts ? y + BELOW_PIN : y };
    })
    .filter((label) => fitsIn(frame, label) && !pins.some((pin) => covers(pin, label)));

  return (
    <View aria-hidden style={styles.layer}>
      {labels.map(({ id, name, x, y }) => (
        <Text
          key={id}
          variant="caption"
          tone="muted"
          isCentred
          allowFontScaling={false}
          style={[styles.name, { left: x - LABEL.width / 2, top: y - LABEL.height / 2 }]}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  // A map's lettering keeps its size, in a browser with large text too.
  name: { position: "absolute", width: LABEL.width, fontSize: 12, lineHeight: LABEL.height },
});
