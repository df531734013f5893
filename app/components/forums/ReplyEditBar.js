import { replySchema } from "@tarim-agi/rules/schemas/forum";
import { useState } from "react";

import Button from "#/components/ui/Button";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useKeptDrafts } from "#/hooks/useDrafts";
import { contentOfEdit } from "#/hooks/useEditorStart";
import { changeReply } from "#/hooks/useForums";
import { usePostForm } from "#/hooks/usePostForm";
import { confirm, toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { POSTS, REPLIES } from "#/text/forums";

import ReplyFields from "./ReplyFields";

/**
 * The edit of a reply that is under way in a topic, as `ReplyEditBar` starts from it: the one begun
 * with `begin(reply)`, or one that was left half made. `end()` closes it.
 */
export function useReplyEdit(topicId) {
  const kept = useKeptDrafts("reply").find(({ content }) => content.topicId === topicId && content.replyId);
  const [start, setStart] = useState(null);
  if (kept && !start) setStart({ draftId: kept.id, content: kept.content });

  const begin = (reply) =>
    setStart({ content: { topicId, ...contentOfEdit("reply", reply, ({ body }) => ({ body })) } });
  return { start, begin, end: () => setStart(null) };
}

/** Takes the place of the reply bar while its author edits a reply. */
export default function ReplyEditBar({ start, onClose }) {
  const { form, draft } = usePostForm({
    kind: "reply",
    start,
    postId: start.content.replyId,
    schema: replySchema,
    change: changeReply,
    onDone() {
      toast(POSTS.saved);
      onClose();
    },
  });

  async function cancel() {
    if (draft.stored && !(await confirm({ ...COMMON.leaveUnsaved, isDestructive: true }))) return;
    draft.discard();
    onClose();
  }

  return (
    <>
      <HStack isSpread style={{ marginVertical: -8 }}>
        <Text variant="small" weight="semibold" style={FLEX.shrink}>
          {REPLIES.editTitle}
        </Text>
        <Button isSmall kind="plain" label={COMMON.cancel} onPress={cancel} />
      </HStack>
      <ReplyFields form={form} submitLabel={COMMON.save} autoFocus={!start.draftId} />
    </>
  );
}
