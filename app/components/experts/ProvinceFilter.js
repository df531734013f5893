import { provinceOf } from "@tarim-agi/rules/places";
import { useState } from "react";

import ProvinceSheet from "#/components/places/ProvinceSheet";
import Button from "#/components/ui/Button";
import { PLACES } from "#/text/places";

import FilterChip from "./FilterChip";

/** A chip that narrows a list to one province. `onChange` hears its id, or null for the whole country. */
export default function ProvinceFilter({ title, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(id) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <FilterChip
        name={PLACES.province}
        chosen={provinceOf(value)?.name}
        unset={PLACES.everywhere}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProvinceSheet
          title={title}
          value={value}
          onChange={choose}
          footer={<Button kind="soft" label={PLACES.everywhere} onPress={() => choose(null)} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
