import { coversCountry, provincesIn, WHOLE_COUNTRY } from "@tarim-agi/rules/serviceArea";
import { useState } from "react";

import ProvinceSheet from "#/components/places/ProvinceSheet";
import Button from "#/components/ui/Button";
import CheckField from "#/components/ui/CheckField";
import Chip from "#/components/ui/Chip";
import Field from "#/components/ui/Field";
import { HStack } from "#/components/ui/Stacks";
import { COMMON } from "#/text/common";
import { PLACES } from "#/text/places";
import { SERVICE_EDITOR as TEXT, SERVICES } from "#/text/services";

const MOST_CHIPS = 12;

/** The provinces that a service covers: some, or with one tap all. */
export default function AreaField({ value, onChange, error, pointedOut }) {
  const [isChoosing, setIsChoosing] = useState(false);
  // What "the whole country" replaced, so that a slip of the finger loses nothing.
  const [replaced, setReplaced] = useState([]);
  const isEverywhere = coversCountry(value);
  const open = () => setIsChoosing(true);
  const close = () => setIsChoosing(false);

  function setEverywhere(isWanted) {
    if (isWanted) setReplaced(value);
    onChange(isWanted ? WHOLE_COUNTRY : replaced);
  }

  return (
    <Field label={SERVICES.detail.area} error={error} pointedOut={pointedOut}>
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
      {isChoosing && (
        <ProvinceSheet
          title={SERVICES.detail.area}
          value={value}
          onChange={onChange}
          footer={<Button label={TEXT.provincesChosen(value.length)} onPress={close} />}
          onClose={close}
        />
      )}
    </Field>
  );
}
