import { AD_WORDING } from "@tarim-agi/rules/adWording";
import { CONTENT_UNITS } from "@tarim-agi/rules/packs";
import { UNIT_NAMES, UNITS } from "@tarim-agi/rules/units";
import { useState } from "react";

import Chip from "#/components/ui/Chip";
import ChipsField from "#/components/ui/ChipsField";
import Field from "#/components/ui/Field";
import { FLEX, HStack } from "#/components/ui/Stacks";
import TextBox from "#/components/ui/TextBox";
import { AD_EDITOR } from "#/text/adEditor";

const SHOWN_AT_FIRST = 3;

const optionOf = (id) => ({ id, name: UNIT_NAMES[id] });

/** The units that a product is usually sold in, and the rest on a tap. */
export function UnitField({ product, ...field }) {
  const [showsAll, setShowsAll] = useState(false);
  const usual = (product?.units ?? UNITS).slice(0, SHOWN_AT_FIRST);
  const units = new Set([...usual, ...(showsAll ? UNITS : [field.value])]);
  return (
    <ChipsField label={AD_WORDING.unit.label} options={[...units].map(optionOf)} {...field}>
      {!showsAll && (
        <Chip
          label={AD_EDITOR.otherUnits}
          aria-label={AD_EDITOR.otherUnitsLabel}
          endIcon="chevron-down"
          onPress={() => setShowsAll(true)}
        />
      )}
    </ChipsField>
  );
}

/** What one sack, crate, box, tin or bale holds, in those measures that suit the product. */
export function PackField({ unit, product, value, onChange, onBlur, error, pointedOut }) {
  const suiting = product?.units.filter((each) => CONTENT_UNITS.includes(each)) ?? [];
  const measures = suiting.length > 0 ? suiting : CONTENT_UNITS;
  const pack = value ?? { amount: "", unit: measures[0] };
  const label = AD_EDITOR.pack.label(unit);

  return (
    <Field label={label} isOptional error={error} pointedOut={pointedOut}>
      <HStack>
        <TextBox
          label={label}
          inputMode="decimal"
          isInvalid={Boolean(error)}
          value={pack.amount}
          onChange={(amount) => onChange({ ...pack, amount })}
          onBlur={onBlur}
          style={FLEX.share}
        />
        <ChipsField
          aria-label={AD_EDITOR.pack.unit}
          options={[...new Set([...measures, pack.unit])].map(optionOf)}
          value={pack.unit}
          onChange={(measure) => onChange({ ...pack, unit: measure })}
          style={FLEX.shrink}
        />
      </HStack>
    </Field>
  );
}
