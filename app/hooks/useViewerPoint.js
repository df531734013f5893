import { roundPoint } from "@tarim-agi/rules/distance";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";
import { useEffect, useMemo } from "react";

import { usePreferences } from "#/stores/preferences";
import { useOwnProfile } from "#/stores/session";
import { locateViewer, useViewerLocation } from "#/stores/viewerLocation";

/**
 * Where distances are measured from: the device, else the profile's district, else the province
 * that a visitor picked, else nowhere. `place` is such a fallback, and `near` is the point for the API.
 * It reads the device only where that is already allowed; `LocationBanner` does the asking.
 */
export function useViewerPoint({ enabled = true } = {}) {
  const device = useViewerLocation();
  const profile = useOwnProfile();
  const provinceId = usePreferences((preferences) => preferences.provinceId);

  useEffect(() => {
    if (enabled && !useViewerLocation.getState().wasTried) locateViewer({ mayAsk: false });
  }, [enabled]);

  const home = profile?.districtId ? profile : { provinceId };
  const { districtId } = home;
  const centre = districtOf(districtId) ?? provinceOf(home.provinceId);
  const point = useMemo(
    () => device.point ?? (centre ? { ...roundPoint(centre), districtId } : null),
    [device.point, centre, districtId],
  );

  return {
    point,
    near: point ? `${point.lat},${point.lng}` : undefined,
    isFromDevice: Boolean(device.point),
    place: device.point || !centre ? null : home,
    homeProvince: provinceOf(home.provinceId),
    canPickProvince: !profile?.districtId,
    problem: device.problem,
    isLocating: device.isLocating,
  };
}
