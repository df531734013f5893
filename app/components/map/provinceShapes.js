import { provinceOf } from "@tarim-agi/rules/places";

import { project, worldWidth } from "./viewport";

/** Paths are drawn in the pixels of this zoom. Phones draw with too few digits for a world one unit wide. */
export const DRAWING_ZOOM = 6;

export function toDrawing(point) {
  const { x, y } = project(point);
  return { x: x * worldWidth(DRAWING_ZOOM), y: y * worldWidth(DRAWING_ZOOM) };
}

function pathOf(ring) {
  const steps = ring.map(toDrawing).map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return `M${steps.join("L")}Z`;
}

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

/** Each province of the bundled outlines, with its SVG `path` and, as its own point, its middle. */
export function provinceShapes({ features }) {
  return features.map(({ properties: { id }, geometry: { type, coordinates } }) => {
    const rings = (type === "Polygon" ? coordinates : coordinates.flat()).map((ring) =>
      ring.map(([lng, lat]) => ({ lat, lng })),
    );
    const points = rings.flat();
    const [lat, lng] = ["lat", "lng"].map((axis) => mean(points.map((point) => point[axis])));
    return { id, name: provinceOf(id).name, lat, lng, rings, path: rings.map(pathOf).join("") };
  });
}

/** A point is inside if a line due east of it crosses the border an odd number of times. */
export function provinceAt(shapes, { lat, lng }) {
  const crosses = (from, to) =>
    from.lat > lat !== to.lat > lat &&
    lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
  const crossings = (ring) => ring.filter((point, index) => crosses(ring.at(index - 1), point));
  return shapes.find(({ rings }) => rings.flatMap(crossings).length % 2 === 1);
}
