import Notice from "#/components/ui/Notice";
import { ADS } from "#/text/ads";

const TEXT = ADS.goingPrice;

/** What sellers ask per kilogram for a search. `onCompare` offers to sort by it. */
export default function GoingPrice({ perKg, onCompare }) {
  return (
    <Notice
      icon="scale-outline"
      title={TEXT.median(perKg)}
      message={TEXT.range(perKg)}
      actions={onCompare ? [{ label: TEXT.compare, onPress: onCompare }] : []}
    />
  );
}
