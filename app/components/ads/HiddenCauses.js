import Notice from "#/components/ui/Notice";
import { OWN_ADS } from "#/text/ownAds";

/** Tells an owner each reason why their ad is hidden. */
export default function HiddenCauses({ ad }) {
  return ad.hiddenCauses?.map((cause) => (
    <Notice key={cause} tone="warning" icon="eye-off-outline" message={OWN_ADS.causes[cause]} />
  ));
}
