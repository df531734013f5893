import { useState } from "react";
import { StyleSheet } from "react-native";

import { COMMON } from "#/text/common";

import ChoiceBox from "./ChoiceBox";
import Field, { useFieldStyles } from "./Field";
import Icon from "./Icon";
import { FLEX } from "./Stacks";
import Text from "./Text";

/** One of `options`, each `{ id, name }`, in the system's own picker. No choice is null. */
export default function SelectField({
  label,
  options,
  value,
  onChange,
  onBlur: _onBlur,
  placeholder = COMMON.choose,
  disabled,
  ...fieldProps
}) {
  const field = useFieldStyles();
  const [isActive, setIsActive] = useState(false);
  const names = [placeholder, ...options.map(({ name }) => name)];
  const index = options.findIndex(({ id }) => id === value) + 1;

  return (
    <Field label={label} {...fieldProps}>
      <ChoiceBox
        {...{ label, names, index, isActive, setIsActive, disabled }}
        onChange={(chosen) => onChange(options[chosen - 1]?.id ?? null)}
        style={[
          field.box,
          styles.box,
          isActive && field.focused,
          fieldProps.error && field.invalid,
          disabled && field.disabled,
        ]}
      >
        <Text aria-hidden tone={index > 0 ? "text" : "muted"} style={FLEX.share}>
          {names[index]}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </ChoiceBox>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { gap: 4, paddingLeft: 14, paddingRight: 12, paddingVertical: 6 } });
