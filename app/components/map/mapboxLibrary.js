// Loaded on demand. Import nothing of the app here: Metro would move it into the first load.
import Mapbox from "@rnmapbox/maps";
import { useEffect, useState } from "react";

export const { Camera, MarkerView } = Mapbox;

/** `onIdle` gets the view after each movement. The logo and the attribution are on by default. */
export function MapView({ token, controlNames: _forTheWeb, onLoad, onIdle, onError, ...props }) {
  // Android crashes on a map that is made before the token is set.
  const [hasToken, setHasToken] = useState(false);
  useEffect(() => {
    Mapbox.setAccessToken(token).then(() => {
      Mapbox.setTelemetryEnabled(false);
      setHasToken(true);
    }, onError);
  }, [token, onError]);
  if (!hasToken) return null;

  return (
    <Mapbox.MapView
      style={{ flex: 1 }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      attributionPosition={{ bottom: 8, left: 96 }}
      onMapIdle={({
        properties: {
          center: [lng, lat],
          zoom,
        },
      }) => onIdle({ lat, lng, zoom })}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
      {...props}
    />
  );
}
