import { useState } from "react";
import { Linking, Platform } from "react-native";

import Notice from "#/components/ui/Notice";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { confirm } from "#/stores/messages";
import { usePreferences } from "#/stores/preferences";
import { locateViewer, useViewerLocation } from "#/stores/viewerLocation";
import { PLACES } from "#/text/places";

import ProvinceSheet from "./ProvinceSheet";

const TEXT = PLACES.banner;

/** Gives the reason, then asks for the device's location. Where that was refused for good, it tells the way back. */
export async function askForLocation() {
  const problemNow = () => useViewerLocation.getState().problem;
  const wasBlocked = problemNow() === "blocked";
  if (problemNow() === "unasked" && !(await confirm(TEXT.reason))) return;

  await locateViewer({ mayAsk: true });
  if (!wasBlocked || problemNow() !== "blocked") return;
  if (await confirm({ ...TEXT.blocked, ...(Platform.OS === "web" && { confirmLabel: null }) }))
    Linking.openSettings();
}

/** Names the place that distances are measured from while that is not the device, and offers to change it. */
export default function LocationBanner() {
  const { isFromDevice, isLocating, place, problem, canPickProvince, homeProvince } = useViewerPoint();
  const [isPicking, setIsPicking] = useState(false);
  if (isFromDevice) return null;

  function pick(provinceId) {
    setIsPicking(false);
    usePreferences.setState({ provinceId });
  }

  const fallback = place ? TEXT.fallback(problem, place) : TEXT.nowhere(problem);
  const actions = [
    isLocating ? { label: TEXT.locating, disabled: true } : { label: TEXT.allow, onPress: askForLocation },
    canPickProvince && { label: TEXT.pickProvince, onPress: () => setIsPicking(true) },
  ];

  return (
    <>
      <Notice
        tone="warning"
        icon="navigate-circle-outline"
        message={fallback}
        actions={actions.filter(Boolean)}
      />
      {isPicking && (
        <ProvinceSheet
          title={TEXT.yourProvince}
          value={homeProvince?.id}
          onChange={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
