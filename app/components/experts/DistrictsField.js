import { districtsIn } from "@tarim-agi/rules/places";
import { districtsWithin, provincesIn } from "@tarim-agi/rules/serviceArea";
import { useState } from "react";

import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import Button from "#/components/ui/Button";
import ChipsField from "#/components/ui/ChipsField";
import Field from "#/components/ui/Field";
import Sheet from "#/components/ui/Sheet";
import { PLACES } from "#/text/places";
import { SERVICE_EDITOR as TEXT } from "#/text/services";

const SHOWN_AT_FIRST = 5;

function DistrictSheet({ province, chosen, value, onChange, onClose }) {
  const footer = <Button label={TEXT.districtsChosen(chosen.length)} onPress={onClose} />;
  return (
    <Sheet title={province.name} footer={footer} onClose={onClose}>
      <ChipsField label={TEXT.chooseDistricts} options={districtsIn(province.id)} {...{ value, onChange }} />
    </Sheet>
  );
}

/** A row for each province of a service's area, which narrows it to some of its districts. */
export default function DistrictsField({ provinceIds, value, onChange, error, pointedOut }) {
  const [open, setOpen] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const chosenIn = ({ id }) => districtsIn(id).filter((district) => value.includes(district.id));
  const provinces = provincesIn(provinceIds);
  const isShown = ({ id }) =>
    showsAll || provinces.length <= SHOWN_AT_FIRST || districtsWithin([id], value).length > 0;
  if (provinces.length === 0) return null;

  return (
    <Field label={TEXT.districts} error={error} pointedOut={pointedOut}>
      <RowGroup>
        {provinces.filter(isShown).map((province) => (
          <ActionRow
            key={province.id}
            opens
            label={province.name}
            about={
              chosenIn(province)
                .map(({ name }) => name)
                .join(", ") || PLACES.everyDistrict
            }
            onPress={() => setOpen(province)}
          />
        ))}
        {!provinces.every(isShown) && <ActionRow opens {...TEXT.narrow} onPress={() => setShowsAll(true)} />}
      </RowGroup>
      {open && (
        <DistrictSheet
          province={open}
          chosen={chosenIn(open)}
          {...{ value, onChange }}
          onClose={() => setOpen(null)}
        />
      )}
    </Field>
  );
}
