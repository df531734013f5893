import { Component, useEffect, useRef, useState } from "react";

import MapSpinner from "./MapSpinner";
import { useMapLibrary } from "../../hooks/useExplore";
import { MAP } from "../../text/explore";
import { useScheme } from "../../theme/ThemeProvider";

const STYLES = { light: "mapbox://styles/mapbox/outdoors-v12", dark: "mapbox://styles/mapbox/dark-v11" };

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

function Tiles({ library: { MapView, Camera, MarkerView }, token, styleURL, view, markers, onMove, onFail }) {
  const [camera, setCamera] = useState(null);
  const [opening] = useState(() => cameraStop(view));
  // The view that the map itself last reported, and so need not be sent to.
  const reported = useRef(null);

  useEffect(() => {
    if (view !== reported.current) camera?.setCamera(cameraStop(view));
  }, [camera, view]);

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
      styleURL={styleURL}
      onIdle={report}
      onError={onFail}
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
  const { onFail } = props;
  const styleURL = STYLES[useScheme()];
  const { data: library, isError } = useMapLibrary("mapbox", () => import("./mapboxLibrary"));
  useEffect(() => {
    if (isError) onFail();
  }, [isError, onFail]);

  // On the web a map keeps the style that it was made with.
  return (
    <Attempt onFail={onFail}>
      {library ? <Tiles key={styleURL} library={library} styleURL={styleURL} {...props} /> : <MapSpinner />}
    </Attempt>
  );
}
