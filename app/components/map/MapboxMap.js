import { Component, useCallback, useEffect, useRef, useState } from "react";

import { useMapLibrary, useMapStyle } from "#/hooks/useExplore";
import { MAP } from "#/text/explore";
import { useScheme } from "#/theme/ThemeProvider";

import MapSpinner from "./MapSpinner";

const cameraStop = ({ lat, lng, zoom }) => ({
  centerCoordinate: [lng, lat],
  zoomLevel: zoom,
  animationMode: "none",
  animationDuration: 0,
});

const isSameView = (a, b) => ["lat", "lng", "zoom"].every((part) => Math.abs(a[part] - b[part]) < 1e-4);

/** Making a map throws where a browser has no WebGL. */
class Attempt extends Component {
  state = { hasFailed: false };
  static getDerivedStateFromError = () => ({ hasFailed: true });
  componentDidCatch() {
    this.props.onFail();
  }
  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

function Tiles({
  library: { MapView, Camera, MarkerView },
  token,
  styleJSON,
  view,
  markers,
  onMove,
  onFail,
}) {
  const [camera, setCamera] = useState(null);
  const [opening] = useState(() => cameraStop(view));
  // The view that the map itself last reported, and so need not be sent to.
  const reported = useRef(null);

  useEffect(() => {
    if (view !== reported.current) camera?.setCamera(cameraStop(view));
  }, [camera, view]);

  // Once the map stands, a tile that fails on a weak signal is only a gap in it.
  const hasLoaded = useRef(false);
  const onError = useCallback(() => hasLoaded.current || onFail(), [onFail]);

  function report(rest) {
    // The map also comes to rest where it was sent, which is no move of the user's.
    if (!camera || isSameView(rest, view)) return;
    reported.current = rest;
    onMove(rest);
  }

  return (
    <MapView
      token={token}
      controlNames={MAP.mapboxControls}
      styleJSON={styleJSON}
      onIdle={report}
      onLoad={() => (hasLoaded.current = true)}
      onError={onError}
    >
      <Camera ref={setCamera} defaultSettings={opening} />
      {markers.map(({ key, lat, lng, element }) => (
        <MarkerView key={key} coordinate={[lng, lat]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Mapbox's map. Render it only with a token: without one it shows nothing, or crashes. */
export default function MapboxMap(props) {
  const { token, onFail } = props;
  const scheme = useScheme();
  const style = useMapStyle(scheme, token);
  const library = useMapLibrary("mapbox", () => import("./mapboxLibrary"));
  const isError = style.isError || library.isError;

  useEffect(() => {
    if (isError) onFail();
  }, [isError, onFail]);

  // On the web a map keeps the style that it was made with.
  return (
    <Attempt onFail={onFail}>
      {library.data && style.data ? (
        <Tiles key={scheme} library={library.data} styleJSON={style.data} {...props} />
      ) : (
        <MapSpinner />
      )}
    </Attempt>
  );
}
