import { SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { COMMON } from "#/text/common";

import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox from "./TextBox";

const PAUSE_MS = 300;

/** Searches as the user types: `onChange` hears the text after each pause. */
export default function SearchField({ label, value = "", onChange, style }) {
  const [typed, setTyped] = useState(value);
  const latest = useRef({});
  latest.current.onChange = onChange;

  const report = useMemo(
    () =>
      debounce((text) => {
        latest.current.reported = text.trim();
        latest.current.onChange(text.trim());
      }, PAUSE_MS),
    [],
  );
  useEffect(() => report.cancel, [report]);

  // A value that this field did not report came from outside, such as "clear filters".
  useEffect(() => {
    if (value !== latest.current.reported) setTyped(value);
    latest.current.reported = value;
  }, [value]);

  function type(text) {
    setTyped(text);
    report(text);
    if (text === "") report.flush();
  }

  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={label}
      value={typed}
      onChange={type}
      onSubmitEditing={report.flush}
      maxLength={SEARCH_LIMITS.length}
      enterKeyHint="search"
      autoCorrect={false}
      start={<Icon name="search-outline" tone="muted" style={styles.icon} />}
      end={
        typed !== "" && (
          <IconButton
            kind="bare"
            tone="muted"
            icon="close-circle"
            label={COMMON.clearSearch}
            onPress={() => type("")}
          />
        )
      }
      style={style}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: 14 } });
