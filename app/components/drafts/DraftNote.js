import { StyleSheet } from "react-native";

import Icon from "#/components/ui/Icon";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { DRAFTS } from "#/text/drafts";

/** Says where a draft of `useDraft` has been saved. */
export default function DraftNote({ state }) {
  if (!state) return null;
  const tone = { unsaved: "danger", overLimit: "warning" }[state] ?? "muted";
  return (
    <HStack gap={4} style={styles.note}>
      <Icon
        name={tone === "muted" ? "checkmark-circle-outline" : "alert-circle-outline"}
        size={14}
        tone={tone}
      />
      <Text variant="caption" tone={tone} style={FLEX.shrink}>
        {DRAFTS.states[state]}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: "center" } });
