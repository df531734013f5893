import { memo, useMemo } from "react";
import { Platform, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import QueryState from "#/components/ui/QueryState";
import { FLEX } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useMapLibrary } from "#/hooks/useExplore";
import { MAP } from "#/text/explore";
import { themedStyles, useColors } from "#/theme/ThemeProvider";

import MapSpinner from "./MapSpinner";
import PlaceNames from "./PlaceNames";
import { DRAWING_ZOOM, provinceAt, provinceShapes, toDrawing } from "./provinceShapes";
import { useMapGestures } from "./useMapGestures";
import { cornersAround, isInFrame, toScreen, viewAround } from "./viewport";

// Each marker is centred in a box that is larger than any of them.
const BOX = 96;

// A drag changes only the picture's window, and leaves these alone.
const Provinces = memo(function Provinces({ provinces }) {
  const { land, landBorder } = useColors();
  return provinces.map(({ id, path }) => (
    <Path
      key={id}
      d={path}
      fill={land}
      fillRule="evenodd"
      stroke={landBorder}
      strokeLinejoin="round"
      vectorEffect="non-scaling-stroke"
    />
  ));
});

function Ground({ provinces, view, frame, circle }) {
  const colors = useColors();
  const centre = toDrawing(view);
  const pixel = 2 ** (DRAWING_ZOOM - view.zoom);
  const [width, height] = [frame.width * pixel, frame.height * pixel];
  const [middle, corner] = circle ? [circle, cornersAround(circle, circle.km)[1]].map(toDrawing) : [];

  return (
    <Svg {...frame} viewBox={`${centre.x - width / 2} ${centre.y - height / 2} ${width} ${height}`}>
      <Provinces provinces={provinces} />
      {circle && (
        <Circle
          cx={middle.x}
          cy={middle.y}
          r={corner.x - middle.x}
          fill={colors.primary}
          fillOpacity={0.08}
          stroke={colors.primary}
          strokeWidth={1.5 * pixel}
        />
      )}
    </Svg>
  );
}

function Drawing({ library, view: restingView, frame, markers, circle, onMove }) {
  const styles = useStyles();
  const provinces = useMemo(() => provinceShapes(library.outlines), [library]);

  function zoomIntoProvince(point) {
    const province = provinceAt(provinces, point);
    const closer = province && viewAround(province.rings.flat(), frame);
    if (closer?.zoom > restingView.zoom) onMove(closer);
  }
  const { movingView, handlers } = useMapGestures({
    view: restingView,
    frame,
    onMove,
    onTap: zoomIntoProvince,
  });
  const view = movingView ?? restingView;

  return (
    <View {...handlers} style={[FLEX.share, styles.surface]}>
      <View aria-hidden style={styles.untouchable}>
        <Ground provinces={provinces} view={view} frame={frame} circle={circle} />
      </View>
      <PlaceNames provinces={provinces} markers={markers} view={view} frame={frame} />
      {markers
        .filter((marker) => isInFrame(marker, view, frame) || isInFrame(marker, restingView, frame))
        .map(({ key, element, ...point }) => {
          const { x, y } = toScreen(point, view, frame);
          // A drag that ends on a pin is no tap on it.
          const touch = movingView ? styles.untouchable : styles.touchable;
          return (
            <View key={key} style={[styles.marker, touch, { left: x - BOX / 2, top: y - BOX / 2 }]}>
              {element}
            </View>
          );
        })}
      <Text variant="caption" tone="muted" style={[styles.attribution, styles.untouchable]}>
        {MAP.attribution}
      </Text>
    </View>
  );
}

/** The map that needs no service: the bundled province outlines. `circle` is `{ lat, lng, km }`. */
export default function DrawnMap(props) {
  const library = useMapLibrary("outlines", () => import("./outlineLibrary"));
  return library.data ? (
    <Drawing library={library.data} {...props} />
  ) : (
    <QueryState query={library} skeleton={<MapSpinner />} />
  );
}

const useStyles = themedStyles((colors) => ({
  surface: Platform.select({ web: { cursor: "grab", touchAction: "none", userSelect: "none" }, default: {} }),
  touchable: { pointerEvents: "box-none" },
  untouchable: { pointerEvents: "none" },
  marker: { position: "absolute", width: BOX, height: BOX, alignItems: "center", justifyContent: "center" },
  attribution: {
    position: "absolute",
    left: 0,
    bottom: 0,
    // Clear of the map's buttons.
    maxWidth: "80%",
    paddingLeft: 14,
    paddingRight: 8,
    paddingVertical: 2,
    borderTopRightRadius: 8,
    backgroundColor: colors.card,
  },
}));
