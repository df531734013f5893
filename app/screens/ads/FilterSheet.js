import { TERMS } from "@tarim-agi/rules/adTerms";
import { TERM_NAMES } from "@tarim-agi/rules/adWording";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { formatLira, formatLiraAmount, readLira } from "@tarim-agi/rules/money";
import { useState } from "react";
import { StyleSheet } from "react-native";

import PlaceFields from "#/components/places/PlaceFields";
import Button from "#/components/ui/Button";
import ChipsField from "#/components/ui/ChipsField";
import SelectField from "#/components/ui/SelectField";
import Sheet from "#/components/ui/Sheet";
import { FLEX, HStack } from "#/components/ui/Stacks";
import TextField from "#/components/ui/TextField";
import { useAdSummary } from "#/hooks/useAds";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { MARKET } from "#/text/market";
import { PLACES, shortPlaceName } from "#/text/places";

import { comparesPrices, hasFilters, isPerKg, NO_FILTERS, SORTS, toQuery } from "./marketFilters";
import { PerKgSwitch } from "./SortSheet";

const TEXT = MARKET.filters;

const RADII_KM = [25, 50, 100, 300, 500];
const LOTS_KG = [100, 500, 1000, 5000, 10_000, 20_000];
const ORDERS = Object.keys(SORTS).map((id) => ({ id, name: MARKET.sort.names[id] }));
const TERM_OPTIONS = TERMS.map((id) => ({ id, name: TERM_NAMES[id] }));

/** No limit, the usual amounts, and the chosen one if a web address brought another. */
function amountOptions(usual, chosen, nameOf) {
  const amounts = [...new Set([...usual, chosen ?? usual[0]])].sort((a, b) => a - b);
  return [{ name: TEXT.any }, ...amounts.map((id) => ({ id, name: nameOf(id) }))];
}

/** The hint or error that says where a radius is measured from. */
function radiusNote({ radius, province, district }, viewer) {
  if (!radius) return {};
  const place = province ? { provinceId: province, districtId: district } : viewer.place;
  if (place) return { hint: TEXT.around(shortPlaceName(place)) };
  return viewer.point ? { hint: TEXT.aroundDevice } : { error: TEXT.aroundNothing };
}

const asTyped = (lira) => lira && formatLiraAmount(lira);
const readBound = (typed) => (typed?.trim() ? readLira(typed) : {});

/** Gathers changes to the filters and the order, and counts on its button the ads that they would show. */
export default function FilterSheet({ filters, onApply, onClose }) {
  const [values, setValues] = useState({ ...filters, min: asTyped(filters.min), max: asTyped(filters.max) });
  const field = (name) => ({
    value: values[name],
    onChange: (value) => setValues((all) => ({ ...all, [name]: value ?? undefined })),
  });
  const viewer = useViewerPoint({ enabled: Boolean(values.radius) });

  const bounds = { min: readBound(values.min), max: readBound(values.max) };
  const chosen = { ...values, min: bounds.min.value, max: bounds.max.value };
  const note = radiusNote(values, viewer);
  const isComplete = !bounds.min.problem && !bounds.max.problem && !note.error;
  const summary = useAdSummary(toQuery(chosen, viewer.point), { enabled: isComplete });
  // The rules that compare fields are the server's to tell, which keeps yup out of the first load.
  const refused = summary.error?.fields;
  const canApply = isComplete && !refused;

  // A refused range brings no summary, and must not turn the fields' unit under the buyer's finger.
  const [lastSummary, setLastSummary] = useState(summary.data);
  if (summary.data && summary.data !== lastSummary) setLastSummary(summary.data);
  const perKg = isPerKg(values, lastSummary);

  const priceField = (name) => (
    <TextField
      label={TEXT[name](perKg)}
      inputMode="decimal"
      hint={chosen[name] === undefined ? undefined : formatLira(chosen[name])}
      error={bounds[name].problem ?? refused?.[name]}
      style={FLEX.field}
      {...field(name)}
    />
  );

  function apply() {
    onApply(chosen);
    onClose();
  }

  const footer = (
    <HStack>
      <Button
        kind="neutral"
        label={TEXT.clear}
        disabled={!hasFilters(values)}
        onPress={() => setValues({ ...values, ...NO_FILTERS })}
      />
      <Button
        label={TEXT.show(canApply && summary.data)}
        disabled={!canApply}
        onPress={apply}
        style={FLEX.share}
      />
    </HStack>
  );

  return (
    <Sheet title={TEXT.title} footer={footer} onClose={onClose}>
      <PlaceFields
        province={{ ...field("province"), placeholder: PLACES.everywhere }}
        district={{ ...field("district"), placeholder: PLACES.everyDistrict }}
      />
      <ChipsField
        label={TEXT.radius}
        options={amountOptions(RADII_KM, filters.radius, TEXT.km)}
        {...note}
        {...field("radius")}
      />
      <ChipsField
        label={TEXT.minKg}
        options={amountOptions(LOTS_KG, filters.minKg, TEXT.weight)}
        {...field("minKg")}
      />
      <ChipsField label={MARKET.sort.title} options={ORDERS} {...field("order")} />
      <HStack wraps gap={12} style={styles.pair}>
        {priceField("min")}
        {priceField("max")}
      </HStack>
      {comparesPrices(chosen) && <PerKgSwitch isPerKg={perKg} onChange={field("per").onChange} />}
      <ChipsField label={TEXT.terms} options={TERM_OPTIONS} {...field("terms")} value={values.terms ?? []} />
      <SelectField
        label={TEXT.category}
        placeholder={TEXT.everyCategory}
        options={categoriesOfKind("product")}
        {...field("category")}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
