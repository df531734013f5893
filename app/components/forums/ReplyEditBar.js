import { replySchema } from "@tarim-agi/rules/schemas/forum";

import ReplyFields from "./ReplyFields";
import { useForm } from "../../hooks/useForm";
import { changeReply } from "../../hooks/useForums";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { confirm, toast } from "../../stores/messages";
import { COMMON } from "../../text/common";
import { POSTS, REPLIES } from "../../text/forums";
import Button from "../ui/Button";
import { FLEX, HStack } from "../ui/Stacks";
import Text from "../ui/Text";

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
