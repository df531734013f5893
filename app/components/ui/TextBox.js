import { useState } from "react";
import { TextInput, View } from "react-native";

import { themedStyles, useColors } from "#/theme/ThemeProvider";

import { useFieldStyles } from "./Field";

/** A bare text input in a field's box, with room for something at its `start` and `end`. */
export default function TextBox({
  label,
  value,
  onChange,
  onFocus,
  onBlur,
  isInvalid,
  start,
  end,
  style,
  inputStyle,
  ...props
}) {
  const styles = useStyles();
  const field = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[field.box, isFocused && field.focused, isInvalid && field.invalid, style]}>
      {start}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value ?? ""}
        onChangeText={onChange}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={useColors().muted}
        style={[styles.input, props.multiline && styles.multiline, start && styles.afterStart, inputStyle]}
        {...props}
      />
      {end}
    </View>
  );
}

const useStyles = themedStyles((colors, { type }) => ({
  // No line height: it pushes a phone's input off centre. The box shows the focus.
  input: {
    ...type.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 14,
    paddingVertical: 12,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 120, textAlignVertical: "top" },
  afterStart: { paddingLeft: 8 },
}));
