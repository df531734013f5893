import { replySchema } from "@tarim-agi/rules/schemas/forum";

import Button from "#/components/ui/Button";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useForm } from "#/hooks/useForm";
import { changeReply } from "#/hooks/useForums";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { confirm, toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { POSTS, REPLIES } from "#/text/forums";

import ReplyFields from "./ReplyFields";

/** Takes the place of the reply bar while its author edits a reply. */
export default function ReplyEditBar({ reply, onClose }) {
  const form = useForm({
    schema: replySchema,
    initialValues: { body: reply.body },
    async save({ body }) {
      await changeReply({ id: reply.id, body });
      toast(POSTS.saved);
      onClose();
    },
  });
  useLeaveGuard(form.isDirty);

  async function cancel() {
    if (!form.isDirty || (await confirm({ ...COMMON.leaveUnsaved, isDestructive: true }))) onClose();
  }

  return (
    <>
      <HStack isSpread style={{ marginVertical: -8 }}>
        <Text variant="small" weight="semibold" style={FLEX.shrink}>
          {REPLIES.editTitle}
        </Text>
        <Button isSmall kind="plain" label={COMMON.cancel} onPress={cancel} />
      </HStack>
      <ReplyFields form={form} submitLabel={COMMON.save} autoFocus />
    </>
  );
}
