import { categoryOf } from "@tarim-agi/rules/categories";
import { HOURS_WORDING } from "@tarim-agi/rules/hoursWording";
import { placeName } from "@tarim-agi/rules/places";
import { CATEGORY_ICONS } from "@tarim-agi/rules/serviceWording";

import Chip from "#/components/ui/Chip";
import { HStack } from "#/components/ui/Stacks";
import Strip from "#/components/ui/Strip";
import { COMMON } from "#/text/common";
import { SERVICES } from "#/text/services";

/** Who takes calls now, and the main kinds of help: one tap each. */
export function QuickChips({ filters: { availableNow, category }, onChange }) {
  return (
    <Strip gap={6}>
      <Chip
        role="checkbox"
        icon="time-outline"
        label={HOURS_WORDING.open}
        isSelected={availableNow}
        onPress={() => onChange({ availableNow: !availableNow })}
      />
      {[...SERVICES.mainKinds].map(([id, label]) => (
        <Chip
          key={id}
          role="checkbox"
          icon={CATEGORY_ICONS[id]}
          label={label}
          isSelected={id === category}
          onPress={() => onChange({ category: id === category ? null : id })}
        />
      ))}
    </Strip>
  );
}

/** What was set in the filter sheet, each with a way to take it off. */
export function SetFilterChips({ filters: { verified, province, district, category }, onChange }) {
  const chips = [
    province && [
      placeName({ provinceId: province, districtId: district }),
      { province: null, district: null },
    ],
    category && !SERVICES.mainKinds.has(category) && [categoryOf(category).name, { category: null }],
    verified && [SERVICES.verified, { verified: null }],
  ].filter(Boolean);
  if (chips.length === 0) return null;

  return (
    <HStack wraps gap={6} style={{ rowGap: 0 }}>
      {chips.map(([label, cleared]) => (
        <Chip
          key={label}
          isTinted
          label={label}
          aria-label={COMMON.removeChoice(label)}
          endIcon="close"
          onPress={() => onChange(cleared)}
        />
      ))}
    </HStack>
  );
}
