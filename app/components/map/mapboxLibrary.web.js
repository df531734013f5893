// Loaded on demand. Import nothing of the app here: Metro would move it into the first load.
import Mapbox from "@rnmapbox/maps";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";

export const { Camera } = Mapbox;

// The build links Mapbox's style sheet as disabled, so that only a map fetches it.
document.querySelector('link[rel="stylesheet"][href*="mapbox-gl"]').disabled = false;

/** Mapbox names every marker "Map marker", over the name of the pin inside it. */
export function MarkerView(props) {
  return (
    <Mapbox.MarkerView ref={(marker) => marker?.getElement().removeAttribute("aria-label")} {...props} />
  );
}

/** The library passes no `locale` to the map, so its controls are named afterwards. */
function nameControls(map, names) {
  const selectors = {
    canvas: "canvas",
    logo: ".mapboxgl-ctrl-logo",
    sources: ".mapboxgl-ctrl-attrib-button",
  };
  for (const [control, selector] of Object.entries(selectors)) {
    const element = map.getContainer().querySelector(selector);
    element.setAttribute("aria-label", names[control]);
    element.querySelector("[title]")?.removeAttribute("title");
  }
}

/** The library's web view takes no events and never removes its map, so both are done on the map itself. */
export function MapView({ token, styleJSON, controlNames, onLoad, onIdle, onError, ...props }) {
  const view = useRef(null);
  const style = useMemo(() => JSON.parse(styleJSON), [styleJSON]);
  const reportLoad = useEffectEvent(onLoad);
  const reportIdle = useEffectEvent(onIdle);
  Mapbox.setAccessToken(token);

  useEffect(() => {
    const { map } = view.current;
    map.dragRotate.disable();
    map.touchPitch.disable();
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on("load", () => reportLoad());
    map.on("moveend", () => reportIdle({ ...map.getCenter(), zoom: map.getZoom() }));
    map.on("error", onError);
    nameControls(map, controlNames);

    // By itself the map follows only the window's size.
    const sizes = new ResizeObserver(() => map.resize());
    sizes.observe(map.getContainer());
    return () => {
      sizes.disconnect();
      map.remove();
    };
  }, [controlNames, onError]);

  // It hands `styleURL` on as the map's style, which may be the style itself.
  return <Mapbox.MapView ref={view} styleURL={style} {...props} />;
}
