import { useState } from "react";
import { Linking, Platform } from "react-native";

import Banner from "#/components/ui/Banner";
import Button from "#/components/ui/Button";
import Sheet from "#/components/ui/Sheet";
import Text from "#/components/ui/Text";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { confirm } from "#/stores/messages";
import { usePreferences } from "#/stores/preferences";
import { locateViewer, useViewerLocation } from "#/stores/viewerLocation";
import { PLACES } from "#/text/places";

import ProvinceSheet from "./ProvinceSheet";

const TEXT = PLACES.banner;

const problemNow = () => useViewerLocation.getState().problem;

/** Brings a dismissed banner back, for a user who has just asked for something that needs a location. */
export const restoreLocationBanner = () => usePreferences.setState({ isLocationBannerDismissed: false });

/** Reads the device's location. Where that was refused for good, it tells the way back. */
async function locate() {
  const wasBlocked = problemNow() === "blocked";
  await locateViewer({ mayAsk: true });
  if (!wasBlocked || problemNow() !== "blocked") return;
  if (await confirm({ ...TEXT.blocked, ...(Platform.OS === "web" && { confirmLabel: null }) }))
    Linking.openSettings();
}

/** Gives the reason, then asks for the device's location. After a refusal for good, the banner takes over. */
export async function askForLocation() {
  restoreLocationBanner();
  if (problemNow() === "blocked") return;
  if (problemNow() !== "unasked" || (await confirm(TEXT.reason))) await locate();
}

/** Offers the device's location, and to a visitor also the provinces. */
function OriginSheet({ viewer: { place, canPickProvince, homeProvince }, onClose }) {
  const closingThen = (action) => (choice) => {
    onClose();
    action(choice);
  };
  const Frame = canPickProvince ? ProvinceSheet : Sheet;

  return (
    <Frame
      title={TEXT.title}
      value={homeProvince?.id}
      onChange={closingThen((provinceId) => usePreferences.setState({ provinceId }))}
      onClose={onClose}
    >
      {place && <Text>{TEXT.measuredFrom(place)}</Text>}
      <Button icon="navigate" label={TEXT.allow} onPress={closingThen(locate)} />
      <Text variant="small" tone="muted">
        {TEXT.reason.message}
      </Text>
    </Frame>
  );
}

/** Names the place that distances are measured from while that is not the device, and offers to change it. */
export default function LocationBanner({ style }) {
  const viewer = useViewerPoint();
  const isDismissed = usePreferences((preferences) => preferences.isLocationBannerDismissed);
  const [isOpen, setIsOpen] = useState(false);
  if (viewer.isFromDevice || isDismissed) return null;

  return (
    <>
      <Banner
        icon="navigate"
        message={viewer.isLocating ? TEXT.locating : TEXT.line(viewer.problem, viewer.place)}
        onPress={() => setIsOpen(true)}
        onDismiss={() => usePreferences.setState({ isLocationBannerDismissed: true })}
        style={style}
      />
      {isOpen && <OriginSheet viewer={viewer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
