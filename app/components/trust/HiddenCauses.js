import { isRenewable } from "@tarim-agi/rules/adLife";

import Notice from "#/components/ui/Notice";
import { useSanctionReason } from "#/hooks/useSanctionReason";

/** Tells an owner each reason why an item is hidden, in the `wording` for each cause. */
export default function HiddenCauses({ item, wording }) {
  const reasonFor = useSanctionReason(item);
  const { hiddenCauses = [] } = item;
  // What the owner could lift is no way back while something else hides the item.
  const binding = hiddenCauses.filter((cause) => !isRenewable([cause]));

  return (binding.length > 0 ? binding : hiddenCauses).map((cause) => (
    <Notice
      key={cause}
      tone="warning"
      icon="eye-off-outline"
      message={[wording[cause], reasonFor(cause)].filter(Boolean).join(" ")}
    />
  ));
}
