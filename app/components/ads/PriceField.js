import { readAdPrice } from "@tarim-agi/rules/adFields";
import { describePrice } from "@tarim-agi/rules/adWording";
import { formatLira } from "@tarim-agi/rules/money";
import { UNIT_NAMES } from "@tarim-agi/rules/units";

import Notice from "#/components/ui/Notice";
import { VStack } from "#/components/ui/Stacks";
import TextField from "#/components/ui/TextField";
import { AD_EDITOR, priceInFull } from "#/text/adEditor";

/**
 * A price, echoed as it was read: "12.500" and "12,50" are one slip apart. `goods` is the rest of its
 * ad, and `perKg` the going price of its product.
 */
export default function PriceField({ unit, goods, perKg, ...field }) {
  const { value: price = 0, unit: typedUnit = unit } = readAdPrice(field.value);
  const reading = typedUnit ? priceInFull({ ...goods, price, unit: typedUnit }) : formatLira(price);
  const isPerUnit = unit && describePrice({ ...goods, price, unit }).per;
  return (
    <VStack gap={8}>
      <TextField
        inputMode="decimal"
        suffix={isPerUnit ? `₺ / ${UNIT_NAMES[unit]}` : "₺"}
        hint={price ? AD_EDITOR.readAs(reading) : undefined}
        {...field}
      />
      {perKg && <Notice tone="muted" icon="scale-outline" message={AD_EDITOR.goingPrice(perKg)} />}
    </VStack>
  );
}
