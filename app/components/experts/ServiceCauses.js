import HiddenCauses from "#/components/trust/HiddenCauses";
import { OWN_ADS } from "#/text/ownAds";
import { OWN_SERVICES } from "#/text/services";

const CAUSES = { ...OWN_ADS.causes, type_change: OWN_SERVICES.typeChanged };

/** Tells an owner each reason why their service is hidden. */
export default function ServiceCauses({ service }) {
  return <HiddenCauses item={service} wording={CAUSES} />;
}
