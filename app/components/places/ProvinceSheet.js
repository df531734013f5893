import { provincesMatching } from "@tarim-agi/rules/serviceArea";
import { useState } from "react";
import { StyleSheet } from "react-native";

import ChipsField from "#/components/ui/ChipsField";
import SearchField from "#/components/ui/SearchField";
import Sheet from "#/components/ui/Sheet";
import { PLACES } from "#/text/places";

/** The provinces, searchable, below any `children`. As in `ChipsField`, an array as `value` allows many. */
export default function ProvinceSheet({ value, onChange, children, ...sheet }) {
  const [typed, setTyped] = useState("");
  const options = provincesMatching(typed);

  return (
    <Sheet {...sheet}>
      {children}
      <SearchField label={PLACES.provinceSearch} value={typed} onChange={setTyped} />
      <ChipsField
        label={PLACES.province}
        hint={options.length === 0 ? PLACES.noSuchProvince : undefined}
        style={styles.choices}
        {...{ options, value, onChange }}
      />
    </Sheet>
  );
}

// The sheet does not collapse under the finger as a search narrows.
const styles = StyleSheet.create({ choices: { minHeight: 240 } });
