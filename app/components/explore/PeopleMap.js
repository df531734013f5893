import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";

import DrawnMap from "#/components/map/DrawnMap";
import MapboxMap from "#/components/map/MapboxMap";
import MapControls from "#/components/map/MapControls";
import { boundsOf, isInFrame, viewAround } from "#/components/map/viewport";
import Notice from "#/components/ui/Notice";
import { VStack } from "#/components/ui/Stacks";
import { usePins } from "#/hooks/useExplore";
import { useSite } from "#/hooks/useSite";
import { COMMON } from "#/text/common";
import { MAP } from "#/text/explore";
import { themedStyles } from "#/theme/ThemeProvider";

import { clustersOf, viewInto } from "./clusters";
import Pin, { ViewerDot } from "./Pin";

const retryAction = (retry) => [{ label: COMMON.retry, onPress: () => retry() }];

function FramedMap({ frame, filters, area, circle, onPerson, onCluster }) {
  const styles = useStyles();
  const site = useSite();
  const token = site.data?.mapboxToken;
  const [haveTilesFailed, setHaveTilesFailed] = useState(false);
  const fallBack = useCallback(() => setHaveTilesFailed(true), []);

  // Where the user has taken the map holds until there is another area to show.
  const [moved, setMoved] = useState(null);
  const opening = useMemo(() => viewAround(area, frame), [area, frame]);
  const view = moved?.area === area ? moved.view : opening;
  const onMove = useCallback((next) => setMoved({ area, view: next }), [area]);

  const pins = usePins(filters, boundsOf(view, frame));
  const clusters = useMemo(() => clustersOf(pins.data?.pins ?? [], view.zoom), [pins.data, view.zoom]);

  function open(cluster) {
    if (cluster.person) return onPerson(cluster.person);
    const { level, bounds } = pins.data;
    const group = { ...cluster, level, bounds };
    const closer = viewInto(group, view, frame);
    return closer ? onMove(closer) : onCluster(group);
  }

  const markers = clusters.map((cluster) => ({
    key: cluster.key,
    lat: cluster.lat,
    lng: cluster.lng,
    element: <Pin cluster={cluster} onPress={() => open(cluster)} />,
  }));
  if (circle) markers.unshift({ ...circle, key: "viewer", element: <ViewerDot /> });

  const map = { view, frame, markers, onMove };
  // Of a name that too many share, the server says what to change. Trying again would not help.
  const searchProblem = pins.error?.fields?.q;
  const isEmpty =
    pins.isSuccess && !pins.isFetching && !clusters.some((cluster) => isInFrame(cluster, view, frame));

  return (
    <>
      {token && !haveTilesFailed ? (
        <MapboxMap token={token} onFail={fallBack} {...map} />
      ) : (
        !site.isLoading && <DrawnMap circle={circle} {...map} />
      )}
      <VStack gap={8} role="status" style={styles.notices}>
        {haveTilesFailed && (
          <Notice
            tone="warning"
            message={MAP.simplified}
            actions={retryAction(() => setHaveTilesFailed(false))}
            style={styles.notice}
          />
        )}
        {pins.isError && (
          <Notice
            tone="warning"
            message={searchProblem ?? MAP.pinsFailed}
            actions={searchProblem ? [] : retryAction(pins.refetch)}
            style={styles.notice}
          />
        )}
        {pins.isPaused && !pins.data && (
          <Notice tone="warning" message={MAP.pinsOffline} style={styles.notice} />
        )}
        {isEmpty && <Notice tone="muted" message={MAP.nobodyHere} style={styles.notice} />}
      </VStack>
      <MapControls view={view} frame={frame} onMove={onMove} />
    </>
  );
}

/**
 * Farmers and Experts as pins, on Mapbox where the host has a token and else on a drawing. It shows
 * `area`, a list of points, anew whenever that is another list. `onCluster` gets a group to be listed.
 */
export default function PeopleMap(props) {
  const styles = useStyles();
  const [frame, setFrame] = useState(null);
  // A hidden tab has no size, and its map should stay as it was.
  const measure = ({
    nativeEvent: {
      layout: { width, height },
    },
  }) => width > 0 && height > 0 && setFrame({ width, height });

  return (
    <View role="region" aria-label={MAP.label} onLayout={measure} style={styles.frame}>
      {frame && <FramedMap frame={frame} {...props} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    minWidth: 0,
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sea,
  },
  notices: {
    position: "absolute",
    top: GAP,
    left: GAP,
    right: GAP,
    maxWidth: 360,
    pointerEvents: "box-none",
  },
  notice: { boxShadow: colors.shadow },
}));
