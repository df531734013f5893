import { distanceKm } from "@tarim-agi/rules/distance";
import { districtOf } from "@tarim-agi/rules/places";

import { confirm, toast } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { findPosition } from "#/stores/viewerLocation";
import { EXACT_LOCATION } from "#/text/businessPage";

import { saveProfile } from "./useAccount";
import { useAction } from "./useAction";

// Few districts reach further than this from their centre.
const FAR_KM = 40;

/** A warning if a point lies far from the profile's district, as when it is saved on a trip. */
export function farPointWarning(profile, point = profile) {
  const km = distanceKm(point, districtOf(profile.districtId));
  return km > FAR_KM ? EXACT_LOCATION.far(km, profile) : null;
}

async function showDevicePosition() {
  const { point, problem } = await findPosition({ isExact: true });
  if (problem) throw new Error(EXACT_LOCATION.problems[problem]);
  const message = farPointWarning(useSession.getState().profile, point);
  if (message && !(await confirm({ ...EXACT_LOCATION.farQuestion, message }))) return;
  await saveProfile({ showExactLocation: true, ...point });
  toast(EXACT_LOCATION.saved);
}

/** Puts the device's position on the own page, or takes it off. */
export function useExactLocation() {
  const show = useAction(showDevicePosition);
  const remove = useAction(() => saveProfile({ showExactLocation: false }), {
    onSuccess: () => toast(EXACT_LOCATION.removed),
  });

  return {
    show: () => show.mutate(),
    remove: () => remove.mutate(),
    isLocating: show.isPending,
  };
}
