import { provinceOf } from "@tarim-agi/rules/places";
import { useState } from "react";

import ProvinceSheet from "#/components/places/ProvinceSheet";
import Button from "#/components/ui/Button";
import Chip from "#/components/ui/Chip";
import { PLACES } from "#/text/places";

/** A chip that narrows a list to one province. `onChange` gets its id, or null for the whole country. */
export default function ProvinceFilter({ title, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = provinceOf(value)?.name;

  function choose(id) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip
        label={chosen ?? PLACES.province}
        aria-label={`${PLACES.province}: ${chosen ?? PLACES.everywhere}`}
        endIcon="chevron-down"
        isSelected={Boolean(chosen)}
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
