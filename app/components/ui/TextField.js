import { formatDecimal } from "@tarim-agi/rules/numbers";
import { countCharacters, tidyText } from "@tarim-agi/rules/text";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { COMMON } from "#/text/common";

import Field from "./Field";
import IconButton from "./IconButton";
import Text from "./Text";
import TextBox from "./TextBox";

/** A labelled input. With `limit` it counts characters, but never cuts off what is typed or pasted. */
export default function TextField({
  label,
  isOptional,
  hint,
  error,
  pointedOut,
  limit,
  suffix,
  style,
  ...input
}) {
  const counter =
    limit && `${formatDecimal(countCharacters(tidyText(input.value ?? "")))} / ${formatDecimal(limit)}`;
  const end = suffix && (
    <Text tone="muted" style={styles.suffix}>
      {suffix}
    </Text>
  );

  return (
    <Field {...{ label, isOptional, hint, error, pointedOut, counter, style }}>
      <TextBox label={label} isInvalid={Boolean(error)} end={end} {...input} />
    </Field>
  );
}

export function PasswordField({ isNew, ...props }) {
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      kind="bare"
      tone="muted"
      icon={isShown ? "eye-off-outline" : "eye-outline"}
      label={isShown ? COMMON.hidePassword : COMMON.showPassword}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      end={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ suffix: { paddingRight: 14 } });
