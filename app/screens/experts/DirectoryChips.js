import { categoriesOfKind, categoryOf } from "@tarim-agi/rules/categories";
import { CATEGORY_ICONS } from "@tarim-agi/rules/serviceWording";
import { useState } from "react";

import FilterChip from "#/components/experts/FilterChip";
import ProvinceFilter from "#/components/experts/ProvinceFilter";
import Chip from "#/components/ui/Chip";
import MenuSheet from "#/components/ui/MenuSheet";
import { HStack } from "#/components/ui/Stacks";
import { SERVICES } from "#/text/services";

const CATEGORIES = [{ id: undefined, name: SERVICES.everyCategory }, ...categoriesOfKind("service")];

function CategoryChoice({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const rows = CATEGORIES.map(({ id, name }) => ({
    icon: CATEGORY_ICONS[id] ?? "grid-outline",
    label: name,
    isSelected: id === value,
    onPress: () => onChange(id),
  }));

  return (
    <>
      <FilterChip
        name={SERVICES.category}
        chosen={categoryOf(value)?.name}
        unset={SERVICES.everyCategory}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={SERVICES.category} rows={rows} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The directory's three filters. They wrap, so that none that is set is out of sight. */
export default function DirectoryChips({ filters: { verified, province, category }, onChange }) {
  return (
    <HStack wraps gap={6} style={{ rowGap: 0 }}>
      <Chip
        role="checkbox"
        icon="shield-checkmark"
        label={SERVICES.verified}
        aria-label={SERVICES.verifiedOnly}
        isSelected={verified}
        onPress={() => onChange({ verified: !verified })}
      />
      <ProvinceFilter
        title={SERVICES.servedProvince}
        value={province}
        onChange={(id) => onChange({ province: id })}
      />
      <CategoryChoice value={category} onChange={(id) => onChange({ category: id })} />
    </HStack>
  );
}
