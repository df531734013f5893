import { PAGE_SIZE } from "@tarim-agi/rules/limits";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import Question from "../../components/forums/Question";
import ReplyBar from "../../components/forums/ReplyBar";
import ReplyCard from "../../components/forums/ReplyCard";
import ReplyEditBar from "../../components/forums/ReplyEditBar";
import Notice from "../../components/ui/Notice";
import PagedList from "../../components/ui/PagedList";
import { dataOf } from "../../components/ui/QueryState";
import { Footer } from "../../components/ui/Screen";
import { RowsSkeleton } from "../../components/ui/Skeleton";
import { VStack } from "../../components/ui/Stacks";
import StateMessage from "../../components/ui/StateMessage";
import Text from "../../components/ui/Text";
import { useReply } from "../../hooks/useForums";
import { toast } from "../../stores/messages";
import { useOwnProfile } from "../../stores/session";
import { POSTS, REPLIES, TOPIC } from "../../text/forums";

/** The linked reply if it lies beyond the first page, where nobody would find it. */
function useFarReply(id, topic, replies) {
  const isFar = replies && !replies.slice(0, PAGE_SIZE).some((reply) => reply.id === id);
  const reply = dataOf(useReply(isFar && id !== topic.solutionReplyId ? id : undefined));
  return reply?.topicId === topic.id ? reply : undefined;
}

/** A question, its pinned solution, its replies and the bar for writing one. */
export default function Thread({ topic, replies, linkedId, onRefresh }) {
  const isOwn = useOwnProfile()?.id === topic.authorId;
  const farReply = useFarReply(linkedId, topic, replies.items);
  const [edited, setEdited] = useState(null);
  const list = useRef(null);
  const sentId = useRef(null);
  const scrollToEnd = () => list.current?.getScrollResponder().scrollToEnd();

  function showSent(id) {
    if (replies.hasNextPage) return toast(REPLIES.sent);
    sentId.current = id;
    return scrollToEnd();
  }

  // The end moves once more when the sent reply has taken its room.
  function onReplyLaidOut(id) {
    if (id !== sentId.current) return;
    sentId.current = null;
    scrollToEnd();
  }

  const card = (reply, isPinned) => (
    <ReplyCard
      reply={reply}
      isPinned={isPinned}
      topic={topic}
      isLinked={reply.id === linkedId}
      onEdit={edited ? undefined : setEdited}
      onLayout={() => onReplyLaidOut(reply.id)}
    />
  );

  const isHidden = topic.status === "hidden";
  const header = (
    <VStack style={styles.header}>
      {isHidden && <Notice tone="warning" icon="eye-off-outline" message={TOPIC.hidden} />}
      <Question topic={topic} />
      {topic.solution && card(topic.solution, true)}
      {farReply && card(farReply)}
      {topic.replyCount > 0 && (
        <Text variant="heading" heading={2} style={styles.count}>
          {POSTS.replyCount(topic.replyCount)}
        </Text>
      )}
    </VStack>
  );

  return (
    <>
      <PagedList
        ref={list}
        list={replies}
        renderItem={card}
        header={header}
        empty={
          <StateMessage icon="chatbubbles-outline" {...(isOwn ? TOPIC.awaitsReplies : TOPIC.noReplies)} />
        }
        skeleton={<RowsSkeleton count={2} />}
        onRefresh={onRefresh}
      />
      {(edited || !isHidden) && (
        <Footer size="reading">
          {edited ? (
            <ReplyEditBar reply={edited} onClose={() => setEdited(null)} />
          ) : (
            <ReplyBar topicId={topic.id} replies={replies.items} onSent={showSent} />
          )}
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 4 }, count: { marginTop: 8 } });
