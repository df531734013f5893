import { coversCountry, districtsWithin, provincesIn, WHOLE_COUNTRY } from "@tarim-agi/rules/serviceArea";
import { SERVICE_WORDING } from "@tarim-agi/rules/serviceWording";
import { useState } from "react";

import ProvinceSheet from "#/components/places/ProvinceSheet";
import Button from "#/components/ui/Button";
import CheckField from "#/components/ui/CheckField";
import Chip from "#/components/ui/Chip";
import Field from "#/components/ui/Field";
import { HStack } from "#/components/ui/Stacks";
import { COMMON } from "#/text/common";
import { PLACES } from "#/text/places";
import { SERVICE_EDITOR as TEXT } from "#/text/services";

import DistrictsField from "./DistrictsField";

const MOST_CHIPS = 12;

/** A service's area: some provinces, or with one tap all, and maybe only some of their districts. Each prop is a field of `useForm`. */
export default function AreaField({ provinces, districts }) {
  const { value, error, pointedOut } = provinces;
  const [isChoosing, setIsChoosing] = useState(false);
  // What "the whole country" replaced, so that a slip of the finger loses nothing.
  const [replaced, setReplaced] = useState([[], []]);
  const isEverywhere = coversCountry(value);
  const open = () => setIsChoosing(true);
  const close = () => setIsChoosing(false);

  function onChange(provinceIds, districtIds = districts.value) {
    provinces.onChange(provinceIds);
    districts.onChange(districtsWithin(provinceIds, districtIds));
  }

  function setEverywhere(isWanted) {
    if (!isWanted) return onChange(...replaced);
    setReplaced([value, districts.value]);
    return onChange(WHOLE_COUNTRY, []);
  }

  return (
    <Field label={SERVICE_WORDING.area} error={error} pointedOut={pointedOut}>
      {!isEverywhere && (
        <HStack wraps style={{ rowGap: 0 }}>
          {provincesIn(value)
            .slice(0, MOST_CHIPS)
            .map(({ id, name }) => (
              <Chip
                key={id}
                isSelected
                label={name}
                aria-label={COMMON.removeChoice(name)}
                endIcon="close"
                onPress={() => onChange(value.filter((other) => other !== id))}
              />
            ))}
          {value.length > MOST_CHIPS && (
            <Chip label={TEXT.moreProvinces(value.length - MOST_CHIPS)} onPress={open} />
          )}
          <Chip isTinted icon="add" label={TEXT.chooseProvinces} onPress={open} />
        </HStack>
      )}
      <CheckField label={PLACES.everywhere} value={isEverywhere} onChange={setEverywhere} />
      {(!isEverywhere || districts.value.length > 0) && <DistrictsField provinceIds={value} {...districts} />}
      {isChoosing && (
        <ProvinceSheet
          title={SERVICE_WORDING.area}
          value={value}
          onChange={onChange}
          footer={<Button label={TEXT.provincesChosen(value.length)} onPress={close} />}
          onClose={close}
        />
      )}
    </Field>
  );
}
