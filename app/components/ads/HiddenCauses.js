import { isRenewable } from "@tarim-agi/rules/adLife";

import { OWN_ADS } from "../../text/ownAds";
import Notice from "../ui/Notice";

/** What an owner can do next with their ad, as the props of a button; null while they can only wait. */
export function nextStepFor(ad, actions) {
  const { id, status, hiddenCauses = [] } = ad;
  if (status === "active")
    return {
      icon: "checkmark-done",
      label: OWN_ADS.markSold,
      "aria-label": OWN_ADS.markSoldLabel,
      onPress: () => actions.markSold(id),
    };
  return isRenewable(hiddenCauses)
    ? { icon: "refresh", label: OWN_ADS.relist, onPress: () => actions.renew(id) }
    : null;
}

/** Tells an owner each reason why their ad is hidden. */
export function HiddenCauses({ ad }) {
  return ad.hiddenCauses?.map((cause) => (
    <Notice key={cause} tone="warning" icon="eye-off-outline" message={OWN_ADS.causes[cause]} />
  ));
}
