import { CONTROL_HEIGHT } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import Button from "#/components/ui/Button";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TextBox from "#/components/ui/TextBox";
import { useGrowingInput } from "#/device/growingInput";
import { useIsOnline } from "#/stores/connection";
import { COMMON } from "#/text/common";
import { REPLIES } from "#/text/forums";

/** A reply's text beside its button, under whatever keeps it from being sent. Typing works offline too. */
export default function ReplyFields({ form, submitLabel, autoFocus }) {
  const isOnline = useIsOnline();
  const { value, onChange, error } = form.field("body");
  const input = useGrowingInput(value);
  const problem = isOnline ? (error ?? form.failure) : COMMON.offline.cannotWrite;

  return (
    <>
      {problem && (
        <Text variant="small" tone={isOnline ? "danger" : "warning"} role={isOnline ? "alert" : "status"}>
          {problem}
        </Text>
      )}
      <HStack style={styles.row}>
        <TextBox
          ref={input}
          multiline
          label={REPLIES.label}
          placeholder={REPLIES.placeholder}
          isInvalid={Boolean(error)}
          style={FLEX.share}
          inputStyle={styles.input}
          {...{ value, onChange, autoFocus }}
        />
        <Button label={submitLabel} disabled={!isOnline} isBusy={form.isSaving} onPress={form.submit} />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  input: { minHeight: CONTROL_HEIGHT - 2, maxHeight: 150, paddingVertical: 15 },
});
