import { PRICE_LIST_FIELDS } from "@tarim-agi/rules/priceList";
import { useState } from "react";

import PasteSheet from "#/components/spreadsheets/PasteSheet";
import Segments from "#/components/ui/Segments";
import { PRICE_LIST } from "#/text/priceList";

const OPTIONS = Object.fromEntries(PRICE_LIST_FIELDS.map((field) => [field, PRICE_LIST.columns[field]]));

/** Takes a column for `count` ads. `onPaste(text, field)` returns why it does not fit, if it does not. */
export default function ColumnSheet({ count, onPaste, onClose }) {
  const [field, setField] = useState("price");
  const [{ text, problem }, setPasted] = useState({ text: "" });

  function submit() {
    const problem = onPaste(text, field);
    if (problem) setPasted({ text, problem });
    else onClose();
  }

  return (
    <PasteSheet
      text={PRICE_LIST.paste}
      hint={PRICE_LIST.paste.hint(count)}
      error={problem}
      value={text}
      onChange={(text) => setPasted({ text })}
      onSubmit={submit}
      onClose={onClose}
    >
      <Segments options={OPTIONS} value={field} onChange={setField} />
    </PasteSheet>
  );
}
