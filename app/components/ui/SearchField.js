import { SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import debounce from "lodash.debounce";
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { COMMON } from "#/text/common";

import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox from "./TextBox";

const PAUSE_MS = 300;

/**
 * Searches as the user types: `onChange` gets the text after each pause. `onStart` is called when
 * they turn to the field or type, and `onFinish` with the text when they submit or leave it.
 * `ref.replace(text)` searches for something else at once.
 */
export default function SearchField({ label, value = "", onChange, onStart, onFinish, ref, ...input }) {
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

  function replace(text) {
    setTyped(text);
    report(text);
    report.flush();
  }
  useImperativeHandle(ref, () => ({ replace }));

  function type(text) {
    setTyped(text);
    report(text);
    if (text === "") report.flush();
    onStart?.();
  }

  function finish() {
    report.flush();
    onFinish?.(latest.current.reported);
  }

  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={label}
      value={typed}
      onChange={type}
      onFocus={onStart}
      onSubmitEditing={finish}
      onBlur={finish}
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
            onPress={() => replace("")}
          />
        )
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: 14 } });
