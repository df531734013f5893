import { districtOf, districtsIn, provinceOf, PROVINCES } from "@tarim-agi/rules/places";

import SelectField from "#/components/ui/SelectField";
import { FLEX, HStack } from "#/components/ui/Stacks";
import { PLACES } from "#/text/places";
import { useFontScale } from "#/theme/ThemeProvider";

/** A province and one of its districts; each prop is a field of `useForm`. A new province clears the district. */
export default function PlaceFields({ province, district }) {
  const fontScale = useFontScale();
  // Side by side, unless a name such as Kahramanmaraş needs the whole line.
  const fitting = (place) => [
    FLEX.field,
    FLEX.shrink,
    { flexBasis: 60 + 9 * fontScale * Math.max(9, place?.name.length ?? 0) },
  ];

  function changeProvince(provinceId) {
    province.onChange(provinceId);
    district.onChange(null);
  }

  return (
    <HStack wraps gap={12} style={{ alignItems: "flex-start" }}>
      <SelectField
        label={PLACES.province}
        options={PROVINCES}
        style={fitting(provinceOf(province.value))}
        {...province}
        onChange={changeProvince}
      />
      <SelectField
        label={PLACES.district}
        options={districtsIn(province.value)}
        style={fitting(districtOf(district.value))}
        {...district}
        {...(!province.value && { disabled: true, placeholder: PLACES.provinceFirst })}
      />
    </HStack>
  );
}
