export const EARTH_RADIUS_KM = 6371;
export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance between two `{ lat, lng }` points. */
export function distanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The viewer's point as it leaves the device: good to about a kilometre, and no better. */
export function roundPoint({ lat, lng }) {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}
