import { MINUTE } from "@tarim-agi/rules/time";
import * as Location from "expo-location";
import { Platform } from "react-native";

// Good enough for distances, which are measured from a point rounded to about a kilometre.
const RECENT_FIX = { maxAge: 2 * MINUTE, requiredAccuracy: 1000 };

/** Whether the position can be read. It asks only if `mayAsk`. Returns null, or the problem. */
export async function locationProblem(mayAsk) {
  const { granted, canAskAgain, status } = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status === "undetermined") return "unasked";
  if (!granted) return canAskAgain ? "denied" : "blocked";
  return (await Location.hasServicesEnabledAsync()) ? null : "off";
}

/** Returns `{ point }` or `{ problem }`, or never: the caller sets the time limit. */
export async function readPosition({ isExact, mayAsk }) {
  // At a lower accuracy Android leaves the GPS off, and a field has no Wi-Fi to go by.
  const needsGps = isExact || Platform.OS === "android";
  try {
    const recent = isExact ? null : await Location.getLastKnownPositionAsync(RECENT_FIX);
    const { coords } =
      recent ??
      (await Location.getCurrentPositionAsync({
        accuracy: needsGps ? Location.Accuracy.High : Location.Accuracy.Low,
        mayShowUserSettingsDialog: mayAsk,
      }));
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: "silent" };
  }
}
