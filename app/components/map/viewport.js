// A view is `{ lat, lng, zoom }` and a frame is `{ width, height }`. Zoom is counted as Mapbox
// counts it, so that both maps share one camera: at 0 the world is 512 pixels wide.

const ZOOMS = { least: 3, most: 13 };
const KM_PER_DEGREE = 111.2;
const MARGIN = 24;

export const COUNTRY = [
  { lat: 35.8, lng: 25.7 },
  { lat: 42.1, lng: 44.8 },
];

const radians = (degrees) => (degrees * Math.PI) / 180;
const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

export const worldWidth = (zoom) => 512 * 2 ** zoom;

/** Web Mercator, on a world that is one unit wide. */
export const project = ({ lat, lng }) => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI),
});

const unproject = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / radians(1),
  lng: (x - 0.5) * 360,
});

export function toScreen(point, view, frame) {
  const [spot, centre, scale] = [project(point), project(view), worldWidth(view.zoom)];
  return {
    x: (spot.x - centre.x) * scale + frame.width / 2,
    y: (spot.y - centre.y) * scale + frame.height / 2,
  };
}

export function fromScreen({ x, y }, view, frame) {
  const [centre, scale] = [project(view), worldWidth(view.zoom)];
  return unproject({
    x: centre.x + (x - frame.width / 2) / scale,
    y: centre.y + (y - frame.height / 2) / scale,
  });
}

export function isInFrame(point, view, frame) {
  const { x, y } = toScreen(point, view, frame);
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height;
}

/** The nearest view that still looks at the country. */
export const confined = ({ lat, lng, zoom }) => ({
  lat: clamp(lat, COUNTRY[0].lat, COUNTRY[1].lat),
  lng: clamp(lng, COUNTRY[0].lng, COUNTRY[1].lng),
  zoom: clamp(zoom, ZOOMS.least, ZOOMS.most),
});

export const canZoom = ({ zoom }, steps) => (steps > 0 ? zoom < ZOOMS.most : zoom > ZOOMS.least);

/** The closest view that shows all these points. */
export function viewAround(points, frame, margin = MARGIN) {
  const spots = points.map(project);
  const [across, down] = ["x", "y"].map((axis) => {
    const values = spots.map((spot) => spot[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
  });
  const room = (length) => Math.max(length - 2 * margin, length / 3);
  const scale = Math.min(room(frame.width) / across.span, room(frame.height) / down.span);
  return confined({
    ...unproject({ x: across.middle, y: down.middle }),
    zoom: Math.log2(scale / worldWidth(0)),
  });
}

/** Opposite corners of the square around a circle. */
export function cornersAround({ lat, lng }, km) {
  const rise = km / KM_PER_DEGREE;
  const run = rise / Math.cos(radians(lat));
  return [-1, 1].map((side) => ({ lat: lat + side * rise, lng: lng + side * run }));
}

/** The view's edges for the API, widened to whole hundredths of a degree. */
export function boundsOf(view, frame) {
  const low = fromScreen({ x: 0, y: frame.height }, view, frame);
  const high = fromScreen({ x: frame.width, y: 0 }, view, frame);
  return [
    ...[low.lng, low.lat].map((edge) => Math.floor(edge * 100) / 100),
    ...[high.lng, high.lat].map((edge) => Math.ceil(edge * 100) / 100),
  ].join();
}

/** Groups points that lie within `gap` pixels of a group's first. So those firsts never overlap. */
export function gather(points, zoom, gap) {
  const reach = gap / worldWidth(zoom);
  const groups = [];
  for (const point of points) {
    const { x, y } = project(point);
    const near = groups.find((group) => Math.hypot(group.x - x, group.y - y) < reach);
    if (near) near.members.push(point);
    else groups.push({ x, y, members: [point] });
  }
  return groups.map(({ members }) => members);
}
