import { useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import IconButton from "#/components/ui/IconButton";
import { FLEX } from "#/components/ui/Stacks";
import { PHOTOS } from "#/text/photos";

const ZOOM = 2.5;

/** Fills its space with its child, which a button enlarges to be panned: the same on every platform. */
export default function Zoomable({ children }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  // Each axis starts from the middle of the picture. A new function would return there on every render.
  const centred = useMemo(() => {
    const on = (axis, length) => (scroller) =>
      scroller?.scrollTo({ [axis]: (length * (ZOOM - 1)) / 2, animated: false });
    return { x: on("x", frame.width), y: on("y", frame.height) };
  }, [frame.width, frame.height]);

  return (
    <View style={FLEX.share} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {isZoomed ? (
        <ScrollView ref={centred.y} nestedScrollEnabled>
          <ScrollView ref={centred.x} tabIndex={0} horizontal nestedScrollEnabled>
            <View style={{ width: frame.width * ZOOM, height: frame.height * ZOOM }}>{children}</View>
          </ScrollView>
        </ScrollView>
      ) : (
        children
      )}
      <IconButton
        icon={isZoomed ? "contract-outline" : "expand-outline"}
        label={isZoomed ? PHOTOS.zoomOut : PHOTOS.zoomIn}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { position: "absolute", right: 16, bottom: 16 } });
