import { TERM_NAMES } from "@tarim-agi/rules/adWording";
import { categoryOf } from "@tarim-agi/rules/categories";
import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";
import { fold } from "@tarim-agi/rules/text";

import Chip from "#/components/ui/Chip";
import Strip from "#/components/ui/Strip";
import { COMMON } from "#/text/common";
import { MARKET } from "#/text/market";
import { shortPlaceName } from "#/text/places";

import { hasFilters, NO_FILTERS } from "./marketFilters";

const TEXT = MARKET.filters;

function describePlace({ province, district, radius }) {
  const nowhere = { province: null, district: null, radius: null };
  if (radius) {
    const centre = province && shortPlaceName({ provinceId: province, districtId: district });
    return [{ label: TEXT.within(radius, centre), removal: nowhere }];
  }
  return [
    province && { label: provinceOf(province).name, removal: nowhere },
    district && { label: districtOf(district).name, removal: { district: null } },
  ];
}

/** Each filter that is set, as its `label` and the change that is its `removal`. */
export function describeFilters(filters, isPerKg) {
  const { category, minKg, terms = [], min, max } = filters;
  return [
    ...describePlace(filters),
    category && { label: categoryOf(category).name, removal: { category: null } },
    minKg && { label: TEXT.atLeast(minKg), removal: { minKg: null } },
    (min ?? max) !== undefined && {
      label: TEXT.priceRange({ min, max }, isPerKg),
      removal: { min: null, max: null },
    },
    ...terms.map((term) => ({
      label: TERM_NAMES[term],
      removal: { terms: terms.filter((other) => other !== term) },
    })),
  ].filter(Boolean);
}

/**
 * One row of all that narrows the list, each removable: what the server `understood` of the words,
 * then the filters. A search can go to `homeProvince` in one tap.
 */
export default function FilterChips({ filters, understood, isPerKg, homeProvince, onChange }) {
  const { q, exact, province, radius } = filters;
  const parts = understood?.parts ?? [];
  const misspelt = parts.filter(({ corrected }) => corrected).map(({ typed }) => typed);
  const isAnywhere = understood && !province && !radius && !parts.some(({ type }) => type === "place");
  // A lone chip that repeats the box would only push the filters out of sight.
  const repeatsBox = hasFilters(filters) && parts.length === 1 && fold(parts[0].label) === fold(q ?? "");

  const removable = ({ label, removal }, index) => (
    <Chip
      key={`${index} ${label}`}
      isTinted
      endIcon="close"
      label={label}
      aria-label={COMMON.removeChoice(label)}
      onPress={() => onChange(removal)}
    />
  );
  const offer = (label, changes, icon) => (
    <Chip icon={icon} label={label} onPress={() => onChange(changes)} />
  );

  return (
    <Strip gap={6} style={{ minHeight: TOUCH_TARGET }}>
      {!repeatsBox && parts.map(({ label, without }) => ({ label, removal: { q: without } })).map(removable)}
      {misspelt.length > 0 && offer(MARKET.search.asTyped(misspelt.join(" ")), { exact: true }, "arrow-undo")}
      {exact && offer(MARKET.search.corrected, { exact: null })}
      {describeFilters(filters, isPerKg).map(removable)}
      {q && isAnywhere && homeProvince && offer(TEXT.only(homeProvince.name), { province: homeProvince.id })}
      {hasFilters(filters) && offer(TEXT.clear, NO_FILTERS)}
    </Strip>
  );
}
