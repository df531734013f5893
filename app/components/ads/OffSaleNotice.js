import Notice from "#/components/ui/Notice";
import { useOwnAdCounts } from "#/hooks/useOwnAds";
import { OWN_ADS } from "#/text/ownAds";

/** Tells a farmer of the ads that wait to be published again, after expiry or a change of type. */
export default function OffSaleNotice() {
  const count = useOwnAdCounts().data?.expired;
  if (!count) return null;

  const { message, action } = OWN_ADS.offSale;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={message(count)}
      actions={[{ label: action, to: ["OwnAds", { durum: "dolan" }] }]}
    />
  );
}
