import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { placeName } from "@tarim-agi/rules/places";
import { useState } from "react";

import PlaceFields from "#/components/places/PlaceFields";
import Button from "#/components/ui/Button";
import SelectField from "#/components/ui/SelectField";
import Sheet from "#/components/ui/Sheet";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import SwitchRow from "#/components/ui/SwitchRow";
import { useOwnProfile } from "#/stores/session";
import { PLACES } from "#/text/places";
import { SERVICES } from "#/text/services";

import { NO_FILTERS } from "./directoryFilters";

const TEXT = SERVICES.filters;

/** Gathers changes to the directory's filters. */
export default function DirectorySheet({ filters, onApply, onClose }) {
  const home = useOwnProfile();
  const [values, setValues] = useState(filters);
  const change = (changes) => setValues((all) => ({ ...all, ...changes }));
  const field = (name) => ({ value: values[name], onChange: (value) => change({ [name]: value }) });
  const isAtHome = Boolean(values.district) && values.district === home?.districtId;

  function apply(chosen) {
    onClose();
    onApply(chosen);
  }

  const footer = (
    <HStack>
      <Button kind="neutral" label={TEXT.clear} onPress={() => apply({ ...NO_FILTERS, q: filters.q })} />
      <Button label={TEXT.show} onPress={() => apply(values)} style={FLEX.share} />
    </HStack>
  );

  return (
    <Sheet title={TEXT.title} footer={footer} onClose={onClose}>
      <VStack gap={0}>
        {home?.districtId && (
          <SwitchRow
            icon="car-outline"
            label={TEXT.comesHome}
            about={placeName(home)}
            isOn={isAtHome}
            onPress={() =>
              change(
                isAtHome
                  ? { province: null, district: null }
                  : { province: home.provinceId, district: home.districtId },
              )
            }
          />
        )}
        <SwitchRow
          icon="shield-checkmark-outline"
          label={TEXT.verifiedOnly}
          isOn={Boolean(values.verified)}
          onPress={() => change({ verified: !values.verified })}
        />
      </VStack>
      <SelectField
        label={SERVICES.category}
        placeholder={TEXT.everyCategory}
        options={categoriesOfKind("service")}
        {...field("category")}
      />
      <PlaceFields
        province={{ ...field("province"), label: TEXT.province, placeholder: PLACES.everywhere }}
        district={{ ...field("district"), placeholder: PLACES.everyDistrict }}
      />
    </Sheet>
  );
}
