import { readAdPrice } from "@tarim-agi/rules/adFields";
import { describePrice, priceWithUnit } from "@tarim-agi/rules/adWording";
import { formatLira } from "@tarim-agi/rules/money";
import { UNIT_NAMES } from "@tarim-agi/rules/units";

import TextField from "#/components/ui/TextField";
import { AD_EDITOR } from "#/text/ownAds";

function readBack(ad) {
  if (!ad.unit) return formatLira(ad.price);
  return [priceWithUnit(ad), describePrice(ad).comparable].filter(Boolean).join(" · ");
}

/** A price, echoed as it was read: "12.500" and "12,50" are one slip apart. */
export default function PriceField({ unit, ...field }) {
  const { value: price, unit: typedUnit = unit } = readAdPrice(field.value);
  return (
    <TextField
      inputMode="decimal"
      suffix={unit ? `₺ / ${UNIT_NAMES[unit]}` : "₺"}
      hint={price ? AD_EDITOR.readAs(readBack({ price, unit: typedUnit })) : undefined}
      {...field}
    />
  );
}
