import { readWebsite } from "@tarim-agi/rules/website";
import { useState } from "react";

import Button from "#/components/ui/Button";
import Sheet from "#/components/ui/Sheet";
import TextField from "#/components/ui/TextField";
import { COMMON } from "#/text/common";
import { FORMATTING } from "#/text/forums";

/** Asks where the selected words lead. `onChange` gets the address, or null to remove the link. */
export default function LinkSheet({ href, onChange, onClose }) {
  const [typed, setTyped] = useState(href ?? "");
  const [isChecked, setIsChecked] = useState(false);
  const { value, problem } = readWebsite(typed);

  function choose(address) {
    onClose();
    onChange(address);
  }
  const save = () => (problem ? setIsChecked(true) : choose(value));

  const footer = (
    <>
      <Button label={COMMON.save} onPress={save} />
      {href && <Button kind="danger" label={FORMATTING.removeLink} onPress={() => choose(null)} />}
    </>
  );
  return (
    <Sheet title={FORMATTING.link} footer={footer} onClose={onClose}>
      <TextField
        autoFocus
        label={FORMATTING.address}
        placeholder={FORMATTING.addressExample}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={save}
        error={isChecked ? problem : undefined}
      />
    </Sheet>
  );
}
