import { timeAgo } from "@tarim-agi/rules/dates";
import { GAP } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import Photo from "#/components/photos/Photo";
import Button from "#/components/ui/Button";
import IconButton from "#/components/ui/IconButton";
import Panel from "#/components/ui/Panel";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { copyText } from "#/device/links";
import { askToDiscardDraft } from "#/hooks/useDrafts";
import { toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { DRAFTS } from "#/text/drafts";

async function copy(text) {
  await copyText(text);
  toast(DRAFTS.copied);
}

/**
 * A draft in a list. `to` is where it is carried on with, and `note` says what it is a draft of.
 * `text` is shown whole in place of a title, since the topic that it answers may be gone.
 */
export default function DraftCard({ draft, text, note, to }) {
  const { id, content, photos, updatedAt, isSynced } = draft;
  const waiting = photos.filter(({ url }) => !url).length;

  return (
    <Panel style={styles.card}>
      <HStack gap={GAP} style={styles.summary}>
        {photos[0]?.url && <Photo url={photos[0].url} style={styles.photo} />}
        <VStack gap={3} fills>
          {text ? (
            <Text selectable>{text}</Text>
          ) : (
            <Text weight="semibold" numberOfLines={2}>
              {content.title || DRAFTS.untitled}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {[note, DRAFTS.changed(draft, timeAgo(updatedAt))].filter(Boolean).join(" · ")}
          </Text>
          {!isSynced && <Tag tone="warning" label={DRAFTS.onlyHere} />}
          {waiting > 0 && <Tag tone="warning" label={DRAFTS.waitingPhotos(waiting)} />}
        </VStack>
      </HStack>
      <HStack style={styles.buttons}>
        <Button isSmall kind="soft" label={DRAFTS.resume} to={to} style={FLEX.share} />
        {Boolean(text) && (
          <IconButton kind="bare" icon="copy-outline" label={COMMON.copy} onPress={() => copy(text)} />
        )}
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
