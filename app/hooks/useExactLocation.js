import { toast } from "#/stores/messages";
import { findPosition } from "#/stores/viewerLocation";
import { EXACT_LOCATION } from "#/text/businessPage";

import { saveProfile } from "./useAccount";
import { useAction } from "./useAction";

async function showDevicePosition() {
  const { point, problem } = await findPosition({ isExact: true });
  if (problem) throw new Error(EXACT_LOCATION.problems[problem]);
  await saveProfile({ showExactLocation: true, ...point });
}

/** Puts the device's position on the own page, or takes it off. */
export function useExactLocation() {
  const show = useAction(showDevicePosition, { onSuccess: () => toast(EXACT_LOCATION.saved) });
  const remove = useAction(() => saveProfile({ showExactLocation: false }), {
    onSuccess: () => toast(EXACT_LOCATION.removed),
  });

  return {
    show: () => show.mutate(),
    remove: () => remove.mutate(),
    isLocating: show.isPending,
  };
}
