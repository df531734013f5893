import { adoptRecord, queryClient, refetch, updateCopies } from "#/api/cache";
import { repliesApi, topicsApi } from "#/api/forums";
import { KEYS } from "#/api/keys";
import { confirm, toast } from "#/stores/messages";
import { REPLIES, TOPIC } from "#/text/forums";

import { useAction } from "./useAction";
import { useLiveEvent, useLiveWatch } from "./useLive";
import { usePagedList, usePlaceholder } from "./usePagedList";
import { useRecord } from "./useScreenQuery";

/** The topics of a `forum`, or of all, that match `q`. It keeps up with the posts that the socket brings. */
export function useTopicList({ forum, q }) {
  const list = usePagedList(
    KEYS.topics.list,
    topicsApi.list,
    { forum, q },
    { placeholderData: usePlaceholder() },
  );

  useLiveWatch("forum", forum);
  useLiveEvent("topic:new", ({ forumId }) => (!forum || forumId === forum) && list.refetch());
  useLiveEvent("reply:new", ({ topicId }) => list.items?.some(({ id }) => id === topicId) && list.refetch());
  return list;
}

export const useTopic = (id) => useRecord(KEYS.topics, topicsApi.read, id);
export const useReply = (id) => useRecord(KEYS.replies, repliesApi.read, id);

/** Adds a reply to its thread. One that is not loaded to its end gets it with its last page. */
function appendReply(reply) {
  const queryKey = [...KEYS.replies.list, { topic: reply.topicId }];
  queryClient.setQueryData(queryKey, (data) => {
    const last = data?.pages.at(-1);
    if (!last || last.nextPage) return undefined;
    return { ...data, pages: [...data.pages.slice(0, -1), { ...last, items: [...last.items, reply] }] };
  });
  // A fetch that is under way may have been answered before this reply existed.
  if (queryClient.isFetching({ queryKey })) refetch(queryKey);
}

/** A topic's replies, oldest first. New ones arrive by themselves. */
export function useReplyList(topicId) {
  useLiveWatch("topic", topicId);
  useLiveEvent("reply:new", (reply) => {
    if (reply.topicId !== topicId) return;
    appendReply(reply);
    refetch(KEYS.topics.one(topicId));
  });
  return usePagedList(KEYS.replies.list, repliesApi.list, { topic: topicId });
}

const adoptTopic = (topic) => adoptRecord(KEYS.topics, topic);

export const publishTopic = (topic) => topicsApi.publish(topic).then(adoptTopic);
export const changeTopic = (changes) => topicsApi.change(changes).then(adoptTopic);

export async function publishReply(typed) {
  const reply = await repliesApi.publish(typed);
  appendReply(reply);
  refetch(KEYS.topics.all);
  return reply;
}

export async function changeReply(changes) {
  const reply = await repliesApi.change(changes);
  updateCopies(reply);
  refetch(KEYS.topics.all);
  return reply;
}

/** Returns a function that asks `text.removeQuestion`, and then deletes the post with the given id. */
function useRemoval(remove, text, { refetches, onRemoved }) {
  const { mutate } = useAction(remove, {
    refetches,
    onSuccess() {
      toast(text.removed);
      onRemoved?.();
    },
  });
  return async (id) => (await confirm({ ...text.removeQuestion, isDestructive: true })) && mutate(id);
}

export const useRemoveTopic = (onRemoved) =>
  useRemoval(topicsApi.remove, TOPIC, { refetches: [KEYS.topics.all, KEYS.notifications.all], onRemoved });

export const useRemoveReply = () =>
  useRemoval(repliesApi.remove, REPLIES, { refetches: [KEYS.replies.all, KEYS.topics.all] });

/** `mutate(replyId)` marks the topic's solution, and `mutate(null)` takes the mark back. */
export const useSetSolution = (id) =>
  useAction((replyId) => topicsApi.setSolution({ id, replyId }).then(adoptTopic), {
    onSuccess: ({ solution }) => toast(solution ? REPLIES.marked : REPLIES.unmarked),
  });
