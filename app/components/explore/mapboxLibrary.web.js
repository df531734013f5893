// Loaded on demand. Import nothing of the app here: Metro would move it into the first load.
import Mapbox from "@rnmapbox/maps";
import { useEffect, useEffectEvent, useRef } from "react";

export const { Camera } = Mapbox;

// The build links Mapbox's style sheet as disabled, so that only a map fetches it.
document.querySelector('link[rel="stylesheet"][href*="mapbox-gl"]').disabled = false;

/** Mapbox names every marker "Map marker", over the name of the pin inside it. */
export function MarkerView(props) {
  return (
    <Mapbox.MarkerView ref={(marker) => marker?.getElement().removeAttribute("aria-label")} {...props} />
  );
}

/** Mapbox's styles prefer English names. Its tiles have no Turkish ones, but in Türkiye the local ones are. */
function showLocalNames(map) {
  for (const { id, layout } of map.getStyle().layers) {
    const label = JSON.stringify(layout?.["text-field"] ?? null);
    if (label.includes('"name_en"'))
      map.setLayoutProperty(id, "text-field", JSON.parse(label.replaceAll('"name_en"', '"name"')));
  }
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
export function MapView({ token, controlNames, onIdle, onError, ...props }) {
  const view = useRef(null);
  const reportIdle = useEffectEvent(onIdle);
  Mapbox.setAccessToken(token);

  useEffect(() => {
    const { map } = view.current;
    map.dragRotate.disable();
    map.touchPitch.disable();
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on("moveend", () => reportIdle({ ...map.getCenter(), zoom: map.getZoom() }));
    map.on("error", onError);
    map.on("style.load", () => showLocalNames(map));
    nameControls(map, controlNames);

    // By itself the map follows only the window's size.
    const sizes = new ResizeObserver(() => map.resize());
    sizes.observe(map.getContainer());
    return () => {
      sizes.disconnect();
      map.remove();
    };
  }, [controlNames, onError]);

  return <Mapbox.MapView ref={view} {...props} />;
}
