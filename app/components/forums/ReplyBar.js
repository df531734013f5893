import { useIsFocused } from "@react-navigation/native";
import { replySchema } from "@tarim-agi/rules/schemas/forum";
import { useEffect, useEffectEvent, useState } from "react";

import DraftNote from "#/components/drafts/DraftNote";
import Button from "#/components/ui/Button";
import Text from "#/components/ui/Text";
import { useDraftList } from "#/hooks/useDrafts";
import { publishReply } from "#/hooks/useForums";
import { useWithAccount } from "#/hooks/useNavigationActions";
import { usePostForm } from "#/hooks/usePostForm";
import { useOwnProfile } from "#/stores/session";
import { DRAFTS } from "#/text/drafts";
import { REPLIES } from "#/text/forums";

import ReplyFields from "./ReplyFields";

/** `kept` is a draft for this topic. If it turns up before anything is typed, `onRestart` opens it. */
function ReplyForm({ topicId, kept, replies, onSent, onRestart }) {
  const [start] = useState({ draftId: kept?.id, content: kept?.content ?? { topicId, body: "" } });
  const { form, draft } = usePostForm({
    kind: "reply",
    start,
    schema: replySchema,
    publish: (reply) => publishReply({ ...reply, topicId }),
    onDone: finish,
  });

  function finish() {
    onRestart();
    onSent(draft.id);
  }

  // Its response was lost, or another device sent it: the thread shows that the reply got through.
  const hasArrived =
    draft.state === "account" && !form.isSaving && replies?.some(({ id }) => id === draft.id);
  const hasBetterStart = Boolean(kept) && !draft.stored && !form.isSaving;
  const moveOn = useEffectEvent(() => {
    if (!hasArrived) return onRestart();
    draft.discard();
    return finish();
  });
  useEffect(() => {
    if (hasArrived || hasBetterStart) moveOn();
  }, [hasArrived, hasBetterStart]);

  // Emptying the box is how a reply is given up.
  const onLeave = useEffectEvent(() => draft.stored?.content.body.trim() === "" && draft.discard());
  useEffect(() => () => void onLeave(), []);

  return (
    <>
      {draft.state === "unsaved" && <DraftNote state={draft.state} />}
      {draft.stored?.publishedId && (
        <Text variant="small" tone="warning" role="status">
          {DRAFTS.wasPublished}
        </Text>
      )}
      <ReplyFields form={form} submitLabel={REPLIES.send} />
    </>
  );
}

function DraftedReply(props) {
  const { items } = useDraftList("reply");
  const kept = items.find(({ content }) => content.topicId === props.topicId && !content.replyId);
  const [round, setRound] = useState(0);
  // The same topic may have been opened over this screen, and its draft sent there.
  const visit = `${round} ${useIsFocused()}`;
  return <ReplyForm key={visit} {...props} kept={kept} onRestart={() => setRound(round + 1)} />;
}

/** Writes a new reply to a topic, or leads a visitor to sign in. `onSent` gets the reply's id. */
export default function ReplyBar(props) {
  const profile = useOwnProfile();
  const withAccount = useWithAccount();
  if (profile?.type) return <DraftedReply key={profile.id} {...props} />;
  return (
    <Button kind="soft" icon="chatbubble-outline" label={REPLIES.signIn} onPress={() => withAccount()} />
  );
}
