import { StyleSheet } from "react-native";

import Photo from "#/components/photos/Photo";
import Button from "#/components/ui/Button";
import IconButton from "#/components/ui/IconButton";
import Panel from "#/components/ui/Panel";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { askToDiscardDraft } from "#/hooks/useDrafts";
import { COMMON } from "#/text/common";
import { timeAgo } from "#/text/dates";
import { DRAFTS } from "#/text/drafts";
import { GAP } from "#/theme/metrics";

/** A draft in a list. `to` is where it is carried on with, and `note` says what it is a draft of. */
export default function DraftCard({ draft, title = draft.content.title, note, to }) {
  const { id, photos, updatedAt, isSynced } = draft;

  return (
    <Panel style={styles.card}>
      <HStack gap={GAP} style={styles.summary}>
        {photos[0]?.url && <Photo url={photos[0].url} style={styles.photo} />}
        <VStack gap={3} fills>
          <Text weight="semibold" numberOfLines={2}>
            {title || DRAFTS.untitled}
          </Text>
          <Text variant="caption" tone="muted">
            {[note, timeAgo(updatedAt)].filter(Boolean).join(" · ")}
          </Text>
          {!isSynced && <Tag tone="warning" label={DRAFTS.onlyHere} />}
        </VStack>
      </HStack>
      <HStack style={styles.buttons}>
        <Button isSmall kind="soft" label={DRAFTS.resume} to={to} style={FLEX.share} />
        <IconButton
          kind="bare"
          tone="danger"
          icon="trash-outline"
          label={COMMON.remove}
          onPress={() => askToDiscardDraft(id)}
        />
      </HStack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", padding: GAP },
  // On one line the summary takes the spare room; on a line of their own the buttons do.
  summary: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  photo: { width: 56, height: 56, borderRadius: 10 },
});
