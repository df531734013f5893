import { StyleSheet } from "react-native";

import Question from "#/components/forums/Question";
import ReplyBar from "#/components/forums/ReplyBar";
import ReplyCard from "#/components/forums/ReplyCard";
import ReplyEditBar, { useReplyEdit } from "#/components/forums/ReplyEditBar";
import PermissionNotice from "#/components/inbox/PermissionNotice";
import Notice from "#/components/ui/Notice";
import PagedList from "#/components/ui/PagedList";
import { dataOf } from "#/components/ui/QueryState";
import { Footer } from "#/components/ui/Screen";
import { RowsSkeleton } from "#/components/ui/Skeleton";
import { VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import { useReply } from "#/hooks/useForums";
import { useSeenReplies } from "#/hooks/useSeenReplies";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { POSTS, REPLIES, TOPIC } from "#/text/forums";

import { useThreadScroll } from "./useThreadScroll";

// As many as a list draws at once, so that it can scroll to any of them.
const NEAR_REPLIES = 6;

/** The linked reply if it lies further down, to be shown right under the question. */
function useFarReply(id, topic, replies) {
  const isFar = replies && !replies.slice(0, NEAR_REPLIES).some((reply) => reply.id === id);
  const reply = dataOf(useReply(isFar && id !== topic.solutionReplyId ? id : undefined));
  return reply?.topicId === topic.id ? reply : undefined;
}

/** The asker is promised a notification, so this is where they are asked to allow one. */
function NoReplies({ isOwn }) {
  return (
    <>
      {isOwn && <PermissionNotice onlyToAsk />}
      <StateMessage icon="chatbubbles-outline" {...(isOwn ? TOPIC.awaitsReplies : TOPIC.noReplies)} />
    </>
  );
}

/** A question, its pinned solution, its replies and the bar for writing one. */
export default function Thread({ topic, replies, linkedId, onRefresh }) {
  const isOwn = useOwnProfile()?.id === topic.authorId;
  const farReply = useFarReply(linkedId, topic, replies.items);
  const edit = useReplyEdit(topic.id);
  const { listRef, propsOf, showSent } = useThreadScroll(linkedId);
  const onSeen = useSeenReplies();
  const onSent = (id) => (replies.hasNextPage ? toast(REPLIES.sent) : showSent(id));

  // A solution that is the first reply anyway is pinned where it stands.
  const solutionOnTop = replies.items?.[0]?.id === topic.solutionReplyId && topic.solutionReplyId;
  const card = (reply, isPinned = reply.id === solutionOnTop) => (
    <ReplyCard
      reply={reply}
      isPinned={isPinned}
      topic={topic}
      isLinked={reply.id === linkedId}
      onEdit={edit.start ? undefined : edit.begin}
      {...((isPinned || reply.id !== topic.solutionReplyId) && propsOf(reply))}
    />
  );

  // A new reply is listed before the topic has been fetched again.
  const replyCount = Math.max(topic.replyCount, replies.items?.length ?? 0);
  const isHidden = topic.status === "hidden";
  const takesReplies = !isHidden && !topic.erased && !topic.withdrawn;
  const header = (
    <VStack style={styles.header}>
      {isHidden && <Notice tone="warning" icon="eye-off-outline" message={TOPIC.hidden} />}
      <Question topic={topic} />
      {topic.solution && !solutionOnTop && card(topic.solution, true)}
      {farReply && card(farReply)}
      {replyCount > 0 && (
        <Text variant="heading" heading={2} style={styles.count}>
          {POSTS.replyCount(replyCount)}
        </Text>
      )}
    </VStack>
  );

  return (
    <>
      <PagedList
        ref={listRef}
        list={replies}
        renderItem={card}
        header={header}
        empty={takesReplies && !farReply && <NoReplies isOwn={isOwn} />}
        skeleton={<RowsSkeleton count={2} />}
        onRefresh={onRefresh}
        onSeen={onSeen}
      />
      {(edit.start || takesReplies) && (
        <Footer size="reading">
          {edit.start ? (
            <ReplyEditBar key={edit.start.draftId} start={edit.start} onClose={edit.end} />
          ) : (
            <ReplyBar topicId={topic.id} replies={replies.items} onSent={onSent} />
          )}
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 4 }, count: { marginTop: 8 } });
