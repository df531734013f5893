import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { placeName } from "@tarim-agi/rules/places";

import { canZoom, confined, cornersAround, gather, viewAround } from "#/components/map/viewport";
import { MAP } from "#/text/explore";

const PROVINCE_RADIUS_KM = 70;
const DISTRICT_RADIUS_KM = 15;
// Keeps pins that have just come apart clear of the map's buttons.
const MARGIN = 72;

const sumOf = (pins, field) => pins.reduce((sum, pin) => sum + pin[field], 0);
const shared = (pins, field) => (pins.every((pin) => pin[field] === pins[0][field]) ? pins[0][field] : null);

function clusterOf(pins) {
  const [{ key, lat, lng, profile }] = pins;
  const [provinceId, districtId] = [shared(pins, "provinceId"), shared(pins, "districtId")];
  return {
    key,
    lat,
    lng,
    pins,
    districtId,
    name: provinceId
      ? placeName({ provinceId, districtId })
      : MAP.around(placeName({ provinceId: pins[0].provinceId })),
    count: sumOf(pins, "count"),
    expertCount: sumOf(pins, "expertCount"),
    person: pins.length === 1 ? profile : null,
  };
}

/** The server's pins, with those that would cover one another at this zoom joined into the largest. */
export function clustersOf(pins, zoom) {
  const largestFirst = [...pins].sort((a, b) => b.count - a.count);
  return gather(largestFirst, zoom, TOUCH_TARGET + 2).map(clusterOf);
}

/** The view in which a cluster comes apart, or null where its people are better listed. */
export function viewInto({ pins, districtId, level }, view, frame) {
  // The people of such a pin stand on many points.
  const isCrowd = (pin) => level === "district" && !pin.profile;
  if ((districtId && !pins.some(isCrowd)) || !canZoom(view, 1)) return null;
  const points = pins.flatMap((pin) => {
    if (!pin.districtId) return cornersAround(pin, PROVINCE_RADIUS_KM);
    return isCrowd(pin) ? cornersAround(pin, DISTRICT_RADIUS_KM) : pin;
  });
  const closer = viewAround(points, frame, MARGIN);
  return confined({ ...closer, zoom: Math.max(closer.zoom, view.zoom + 1) });
}
