import ActionRow from "#/components/ui/ActionRow";
import Sheet from "#/components/ui/Sheet";
import { VStack } from "#/components/ui/Stacks";
import SwitchRow from "#/components/ui/SwitchRow";
import { MARKET } from "#/text/market";

import { PER, SORTS } from "./marketFilters";

const TEXT = MARKET.sort;

export const sortName = (order, isPerKg) => (isPerKg && TEXT.perKgNames[order]) || TEXT.names[order];

/** Lets the buyer say whether prices are compared by the kilogram. `onChange` gets a value of `PER`. */
export function PerKgSwitch({ isPerKg, onChange }) {
  return (
    <SwitchRow {...MARKET.perKg} isOn={isPerKg} onPress={() => onChange(isPerKg ? PER.listed : PER.kg)} />
  );
}

export default function SortSheet({ order, isPerKg, onChange, onClose }) {
  function choose(name) {
    onClose();
    onChange({ order: name });
  }

  return (
    <Sheet title={TEXT.title} onClose={onClose}>
      <VStack gap={0}>
        {Object.keys(SORTS).map((name) => (
          <ActionRow
            key={name}
            label={sortName(name, isPerKg)}
            isSelected={name === order}
            onPress={() => choose(name)}
          />
        ))}
        <PerKgSwitch isPerKg={isPerKg} onChange={(per) => onChange({ per })} />
      </VStack>
    </Sheet>
  );
}
