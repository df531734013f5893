import { useRef, useState } from "react";
import { View } from "react-native";
import { TransformComponent, TransformWrapper } from "react-zoom-pan-pinch";

import { FLEX } from "#/components/ui/Stacks";

import ZoomButton, { ZOOM } from "./ZoomButton";

const FILL = { position: "absolute", width: "100%", height: "100%" };

/** Until the picture is enlarged, drags, the wheel and the arrow keys are left to the page and the pager. */
export default function BrowserZoom({ children }) {
  const zoom = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View style={FLEX.share}>
      <TransformWrapper
        ref={zoom}
        maxScale={ZOOM.max}
        disablePadding
        doubleClick={{ mode: "toggle", step: ZOOM.step - 1 }}
        panning={{ disabled: !isZoomed }}
        keyboard={{ disabled: !isZoomed }}
        wheel={{ wheelDisabled: !isZoomed }}
        onTransform={(_zoom, { scale }) => setIsZoomed(scale > 1)}
      >
        <TransformComponent wrapperStyle={FILL} contentStyle={FILL}>
          {children}
        </TransformComponent>
      </TransformWrapper>
      <ZoomButton isZoomed={isZoomed} onZoom={(scale) => zoom.current.centerView(scale)} />
    </View>
  );
}
