import { isRenewable } from "@tarim-agi/rules/adLife";

import { OWN_ADS } from "#/text/ownAds";

/** What an owner can do next with their ad, as the props of a button; null while they can only wait. */
export function nextStepFor(ad, actions) {
  const { id, status, hiddenCauses = [] } = ad;
  if (status === "active")
    return {
      icon: "checkmark-done",
      label: OWN_ADS.markSold,
      onPress: () => actions.markSold(id),
    };
  return isRenewable(hiddenCauses) ? { label: OWN_ADS.relist, onPress: () => actions.renew(id) } : null;
}
