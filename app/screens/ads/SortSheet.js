import ActionRow from "#/components/ui/ActionRow";
import Sheet from "#/components/ui/Sheet";
import { VStack } from "#/components/ui/Stacks";
import SwitchRow from "#/components/ui/SwitchRow";
import { usePreferences } from "#/stores/preferences";
import { MARKET } from "#/text/market";

import { comparesPrices, PER, SORTS } from "./marketFilters";

const TEXT = MARKET.sort;

export const sortName = (order, isPerKg) => (isPerKg && TEXT.perKgNames[order]) || TEXT.names[order];

/** Lets the buyer say whether prices are compared by the kilogram. `onChange` gets a value of `PER`. */
export function PerKgSwitch({ isPerKg, onChange }) {
  return (
    <SwitchRow {...MARKET.perKg} isOn={isPerKg} onPress={() => onChange(isPerKg ? PER.listed : PER.kg)} />
  );
}

export default function SortSheet({ filters, isPerKg, asRows, onChange, onClose }) {
  function choose(name) {
    onClose();
    onChange({ order: name });
  }

  return (
    <Sheet title={TEXT.sheetTitle} onClose={onClose}>
      <VStack gap={0}>
        {Object.keys(SORTS).map((name) => (
          <ActionRow
            key={name}
            label={sortName(name, isPerKg)}
            isSelected={name === filters.order}
            onPress={() => choose(name)}
          />
        ))}
        {comparesPrices(filters) && <PerKgSwitch isPerKg={isPerKg} onChange={(per) => onChange({ per })} />}
        <SwitchRow
          label={MARKET.showAsList}
          isOn={asRows}
          onPress={() => usePreferences.setState({ adLayout: asRows ? "grid" : "list" })}
        />
      </VStack>
    </Sheet>
  );
}
