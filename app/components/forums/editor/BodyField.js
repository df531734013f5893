import { FORUM_LIMITS } from "@tarim-agi/rules/limits";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { bodyLength } from "@tarim-agi/rules/topicBody";
import { StyleSheet, View } from "react-native";

import Field, { useFieldStyles } from "#/components/ui/Field";
import { TOPIC_EDITOR } from "#/text/forums";

import FormatBar from "./FormatBar";
import RichInput from "./RichInput";

const { body: label, bodyExample } = TOPIC_EDITOR;

/** A topic's body as a field of `useForm`. */
export default function BodyField({ value, onChange, error, pointedOut }) {
  const field = useFieldStyles();
  const counter = `${formatDecimal(bodyLength(value))} / ${formatDecimal(FORUM_LIMITS.body.max)}`;

  function frame(input, controls) {
    const { isFocused, needsRoom } = controls ?? {};
    return (
      <Field {...{ label, error, counter }} pointedOut={needsRoom || pointedOut}>
        <View style={[field.box, styles.box, isFocused && field.focused, error && field.invalid]}>
          <FormatBar controls={controls} />
          {input}
        </View>
      </Field>
    );
  }

  return (
    <RichInput
      label={label}
      placeholder={bodyExample}
      value={value}
      onChange={(html) => onChange(bodyLength(html) > 0 ? html : "")}
    >
      {frame}
    </RichInput>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "column", alignItems: "stretch", overflow: "hidden" },
});
