import { useIsFocused } from "@react-navigation/native";
import { replySchema } from "@tarim-agi/rules/schemas/forum";
import { useEffect, useEffectEvent, useState } from "react";
import { v4 as uuid } from "uuid";

import Button from "#/components/ui/Button";
import DraftNote from "#/components/ui/DraftNote";
import { feelSuccess } from "#/device/haptics";
import { useDraft, useDraftList } from "#/hooks/useDrafts";
import { useForm } from "#/hooks/useForm";
import { publishReply } from "#/hooks/useForums";
import { useWithAccount } from "#/hooks/useNavigationActions";
import { useOwnProfile } from "#/stores/session";
import { REPLIES } from "#/text/forums";

import ReplyFields from "./ReplyFields";

function ReplyForm({ draftId, start, replies, onSent }) {
  const { topicId } = start;
  const form = useForm({
    schema: replySchema,
    initialValues: start,
    save: ({ body }) => publishReply({ id: draft.id, topicId, body }).then(finish),
  });
  const draft = useDraft({ kind: "reply", draftId, content: form.values, isInAddress: false });

  function finish() {
    draft.finish();
    feelSuccess();
    onSent(draft.id);
  }

  // The answer was lost on the way, but the thread shows that the reply got through.
  const hasArrived =
    !form.isSaving && replies?.some(({ id, body }) => id === draft.id && body === form.cleaned?.body);
  const onArrived = useEffectEvent(finish);
  useEffect(() => {
    if (hasArrived) onArrived();
  }, [hasArrived]);

  // Emptying the box is how a reply is given up.
  const onLeave = useEffectEvent(() => form.values.body.trim() === "" && draft.finish());
  useEffect(() => () => onLeave(), []);

  return (
    <>
      {draft.state === "unsaved" && <DraftNote state={draft.state} />}
      <ReplyFields form={form} submitLabel={REPLIES.send} />
    </>
  );
}

/** Reopens the user's draft for this topic. Its id becomes the reply's, so sending twice makes one reply. */
function DraftedReply({ topicId, replies, onSent }) {
  const kept = useDraftList("reply").items.find(({ content }) => content.topicId === topicId);
  const [freshId, setFreshId] = useState(() => uuid());
  const draftId = kept?.id ?? freshId;
  // The same topic may have been opened over this screen, and its draft changed there.
  const visit = `${draftId} ${useIsFocused()}`;

  function startAfresh(sentId) {
    setFreshId(uuid());
    onSent(sentId);
  }

  const start = { topicId, body: "", ...kept?.content };
  return <ReplyForm key={visit} {...{ draftId, start, replies }} onSent={startAfresh} />;
}

/** Writes a new reply to a topic, or leads a visitor to sign in. `onSent` hears the reply's id. */
export default function ReplyBar(props) {
  const profile = useOwnProfile();
  const withAccount = useWithAccount();
  if (profile?.type) return <DraftedReply key={profile.id} {...props} />;
  return (
    <Button kind="soft" icon="chatbubble-outline" label={REPLIES.signIn} onPress={() => withAccount()} />
  );
}
