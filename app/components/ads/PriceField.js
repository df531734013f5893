import { readAdPrice } from "@tarim-agi/rules/adFields";
import { formatLira } from "@tarim-agi/rules/money";

import TextField from "#/components/ui/TextField";
import { kiloPriceOfTon, perUnit, priceWithUnit } from "#/text/ads";
import { AD_EDITOR } from "#/text/ownAds";

function readBack(ad) {
  if (!ad.unit) return formatLira(ad.price);
  return [priceWithUnit(ad), kiloPriceOfTon(ad)].filter(Boolean).join(" · ");
}

/** A price, echoed as it was read: "12.500" and "12,50" are one slip apart. */
export default function PriceField({ unit, ...field }) {
  const { value: price, unit: typedUnit = unit } = readAdPrice(field.value);
  return (
    <TextField
      inputMode="decimal"
      suffix={unit ? `₺ ${perUnit(unit)}` : "₺"}
      hint={price ? AD_EDITOR.readAs(readBack({ price, unit: typedUnit })) : undefined}
      {...field}
    />
  );
}
