import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";

import ZoomButton, { ZOOM } from "./ZoomButton";

/**
 * Fills its space with its child, which a pinch, a double tap or a button enlarges. While
 * `onZoomChange` last said true, drags belong to the picture, and a pager around it must keep still.
 */
export default function Zoomable({ onZoomChange, children }) {
  const zoom = useRef(null);
  const [size, setSize] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);

  function note(zoomed) {
    setIsZoomed(zoomed);
    onZoomChange?.(zoomed);
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <ResumableZoom
        ref={zoom}
        maxScale={ZOOM.max}
        panEnabled={isZoomed}
        onPinchStart={() => note(true)}
        onGestureEnd={() => note(zoom.current?.getState().scale > 1)}
      >
        <View style={size}>{children}</View>
      </ResumableZoom>
      <ZoomButton
        isZoomed={isZoomed}
        onZoom={(scale) => {
          zoom.current.zoom(scale);
          note(scale > 1);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
