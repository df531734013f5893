import SanctionReason from "#/components/trust/SanctionReason";
import Button from "#/components/ui/Button";
import Panel from "#/components/ui/Panel";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { useRemoveReply, useSetSolution } from "#/hooks/useForums";
import { useOwnProfile } from "#/stores/session";
import { POSTS, REPLIES } from "#/text/forums";
import { themedStyles } from "#/theme/ThemeProvider";

import Byline from "./Byline";
import PostMenu from "./PostMenu";
import UnlessBlocked from "./UnlessBlocked";

/** A reply in its `topic`. A solution may show twice: pinned, and in its place. `isLinked` if a link led to it. */
export default function ReplyCard({ reply, topic, isPinned, isLinked, onEdit, ...card }) {
  const styles = useStyles();
  const viewerId = useOwnProfile()?.id;
  const remove = useRemoveReply();
  const setSolution = useSetSolution(topic.id);
  const isSolution = reply.id === topic.solutionReplyId;
  const isHidden = reply.status === "hidden";
  const mayMark = viewerId === topic.authorId && (isSolution ? isPinned : !reply.erased && !isHidden);

  return (
    <UnlessBlocked post={reply}>
      <Panel role="article" style={[styles.card, isPinned && styles.pinned]} {...card}>
        {isSolution && <Tag icon="checkmark-circle" label={POSTS.solution} />}
        {isLinked && !isSolution && <Tag tone="warning" icon="arrow-undo-outline" label={REPLIES.linked} />}
        {isHidden && <Tag tone="warning" icon="eye-off-outline" label={POSTS.hidden} />}
        {isHidden && <SanctionReason post={reply} />}
        <Byline post={reply} isByAsker={Boolean(reply.authorId) && reply.authorId === topic.authorId}>
          <PostMenu
            type="reply"
            post={reply}
            label={REPLIES.options}
            onEdit={onEdit && (() => onEdit(reply))}
            onRemove={remove}
          />
        </Byline>
        <Text selectable tone={reply.erased ? "muted" : "text"}>
          {reply.erased ? POSTS.erased : reply.body}
        </Text>
        {mayMark && (
          <Button
            isSmall
            kind="plain"
            icon={isSolution ? "close-circle-outline" : "checkmark-circle-outline"}
            label={isSolution ? REPLIES.unmarkSolution : REPLIES.markSolution}
            isBusy={setSolution.isPending}
            onPress={() => setSolution.mutate(isSolution ? null : reply.id)}
            style={styles.mark}
          />
        )}
      </Panel>
    </UnlessBlocked>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 8 },
  pinned: { padding: 12, borderWidth: 2, borderColor: colors.primary },
  mark: { alignSelf: "flex-start", marginVertical: -8, marginLeft: -4 },
}));
