import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { formatLiraAmount, formatLira, readLira } from "@tarim-agi/rules/money";
import { useState } from "react";

import PlaceFields from "#/components/places/PlaceFields";
import Button from "#/components/ui/Button";
import SelectField from "#/components/ui/SelectField";
import Sheet from "#/components/ui/Sheet";
import { FLEX, HStack } from "#/components/ui/Stacks";
import TextField from "#/components/ui/TextField";
import { useAdSummary } from "#/hooks/useAds";
import { ADS } from "#/text/ads";
import { PLACES } from "#/text/places";

import { NO_FILTERS } from "./marketFilters";

const TEXT = ADS.filters;

const asTyped = (lira) => (lira === undefined ? null : formatLiraAmount(lira));
const readBound = (typed) => (typed?.trim() ? readLira(typed) : {});

/** Gathers changes to the filters, and counts on its button the ads that they would show. */
export default function FilterSheet({ filters, per, onApply, onClose }) {
  const [values, setValues] = useState({ ...filters, min: asTyped(filters.min), max: asTyped(filters.max) });
  const field = (name) => ({
    value: values[name],
    onChange: (value) => setValues((all) => ({ ...all, [name]: value })),
  });

  const bounds = { min: readBound(values.min), max: readBound(values.max) };
  const chosen = { ...values, min: bounds.min.value, max: bounds.max.value };
  const isReadable = !bounds.min.problem && !bounds.max.problem;
  const summary = useAdSummary({ ...chosen, per }, { enabled: isReadable });
  // The rules that compare fields are the server's to tell, which keeps yup out of the first load.
  const refused = summary.error?.fields;
  const canApply = isReadable && !refused;

  const priceField = (name) => (
    <TextField
      label={TEXT[name](Boolean(per))}
      inputMode="decimal"
      hint={chosen[name] === undefined ? undefined : formatLira(chosen[name])}
      error={bounds[name].problem ?? refused?.[name]}
      style={FLEX.share}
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
        disabled={!Object.keys(NO_FILTERS).some((name) => values[name])}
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
      <SelectField
        label={TEXT.category}
        placeholder={TEXT.everyCategory}
        options={categoriesOfKind("product")}
        {...field("category")}
      />
      <HStack gap={12} style={{ alignItems: "flex-start" }}>
        {priceField("min")}
        {priceField("max")}
      </HStack>
    </Sheet>
  );
}
