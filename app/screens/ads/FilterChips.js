import { categoriesOfKind, categoryOf } from "@tarim-agi/rules/categories";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

import Button from "#/components/ui/Button";
import Chip from "#/components/ui/Chip";
import { HStack } from "#/components/ui/Stacks";
import Strip from "#/components/ui/Strip";
import { ADS } from "#/text/ads";
import { COMMON } from "#/text/common";
import { PLACES } from "#/text/places";

import { NO_FILTERS } from "./marketFilters";

const TEXT = ADS.filters;
const CATEGORIES = [{ name: TEXT.all }, ...categoriesOfKind("product")];

/** The ways to choose a place while none is set, and the categories. A search can go to `homeProvince` in one tap. */
export function CategoryChips({ filters: { q, province, category }, homeProvince, onChange, onOpenSheet }) {
  return (
    <Strip>
      {!province && (
        <Chip
          isTinted
          icon="location"
          endIcon="chevron-down"
          label={PLACES.everywhere}
          onPress={onOpenSheet}
        />
      )}
      {!province && q && homeProvince && (
        <Chip label={TEXT.only(homeProvince.name)} onPress={() => onChange({ province: homeProvince.id })} />
      )}
      <HStack role="radiogroup" aria-label={TEXT.category}>
        {CATEGORIES.map(({ id, name }) => (
          <Chip
            key={name}
            role="radio"
            isSelected={id === category}
            label={name}
            onPress={() => onChange({ category: id })}
          />
        ))}
      </HStack>
    </Strip>
  );
}

/** Everything that is set, all in sight, to be removed one by one or at once. */
export function SetFilterChips({ filters: { province, district, category, min, max }, per, onChange }) {
  const set = [
    province && [provinceOf(province).name, { province: null, district: null }],
    district && [districtOf(district).name, { district: null }],
    category && [categoryOf(category).name, { category: null }],
    (min ?? max) !== undefined && [TEXT.priceRange({ min, max }, Boolean(per)), { min: null, max: null }],
  ].filter(Boolean);
  if (set.length === 0) return null;

  return (
    <HStack wraps style={{ rowGap: 0, marginTop: -6 }}>
      {set.map(([label, removal]) => (
        <Chip
          key={label}
          isTinted
          endIcon="close"
          label={label}
          aria-label={COMMON.removeChoice(label)}
          onPress={() => onChange(removal)}
        />
      ))}
      <Button isSmall kind="plain" label={TEXT.clear} onPress={() => onChange(NO_FILTERS)} />
    </HStack>
  );
}
