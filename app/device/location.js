import * as Location from "expo-location";

/** Whether the position can be read. It asks only if `mayAsk`. Answers null, or the problem. */
export async function locationProblem(mayAsk) {
  const { granted, canAskAgain, status } = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status === "undetermined") return "unasked";
  if (!granted) return canAskAgain ? "denied" : "blocked";
  return (await Location.hasServicesEnabledAsync()) ? null : "off";
}

/** Answers `{ point }` or `{ problem }`, or never: the caller sets the time limit. */
export async function readPosition({ isExact }) {
  try {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: isExact ? Location.Accuracy.High : Location.Accuracy.Low,
    });
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: "silent" };
  }
}
