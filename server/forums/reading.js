import { forumsFor } from "@tarim-agi/rules/forums";
import { seesHidden } from "@tarim-agi/rules/permissions";

import { forbidden, notFound } from "#server/platform/errors.js";
import { mapPage } from "#server/platform/paging.js";
import { findBlockedAmong } from "#server/profiles/blockQueries.js";
import { findProfile } from "#server/profiles/queries.js";

import { toReply, toTopic, toTopicSummary } from "./records.js";
import { findReply, findReplyPage } from "./replyQueries.js";
import { findTopic, findTopicPage } from "./topicQueries.js";

const topicNotFound = () => notFound("Bu konu bulunamadı. Silinmiş veya gizlenmiş olabilir.");
export const replyNotFound = () => notFound("Bu yanıt bulunamadı. Silinmiş veya gizlenmiş olabilir.");

/** Whether there is such a post for this caller, or without one for everyone. */
export const canSee = (post, caller) =>
  Boolean(post) && post.state !== "deleted" && (post.hiddenBy === 0 || seesHidden(caller, post.authorId));

async function viewerOf(db, caller, posts) {
  const authorIds = posts.map(({ authorId }) => authorId).filter(Boolean);
  if (!caller || authorIds.length === 0) return caller;
  return { ...caller, blockedIds: await findBlockedAmong(db, caller.id, authorIds) };
}

/** A list by author would tie a hidden profile to its posts. */
async function isAuthorWithheld(db, caller, authorId) {
  if (!authorId || seesHidden(caller, authorId)) return false;
  const author = await findProfile(db, authorId);
  return !author || author.hiddenBy !== 0 || author.deletionRequestedAt !== null;
}

async function listPosts(db, caller, filters, { findPage, present }) {
  if (await isAuthorWithheld(db, caller, filters.author)) return { items: [], nextPage: null };
  const page = await findPage(db, filters, caller?.id);
  const viewer = await viewerOf(db, caller, page.items);
  return mapPage(page, (row) => present(row, viewer));
}

export async function requireTopic(db, caller, id) {
  const topic = await findTopic(db, id);
  if (!canSee(topic, caller)) throw topicNotFound();
  return topic;
}

export function requireAuthor(post, caller) {
  if (post.authorId !== caller.id)
    throw forbidden("not_owner", "Bu gönderiyi yalnızca yazarı değiştirebilir.");
}

export async function listForums({ db }, caller) {
  const profile = caller && (await findProfile(db, caller.id));
  return forumsFor(profile?.provinceId);
}

export function listTopics({ db }, caller, filters) {
  return listPosts(db, caller, filters, { findPage: findTopicPage, present: toTopicSummary });
}

export async function listReplies({ db }, caller, filters) {
  if (filters.topic) await requireTopic(db, caller, filters.topic);
  return listPosts(db, caller, filters, { findPage: findReplyPage, present: toReply });
}

export async function readTopic({ db }, caller, id) {
  const topic = await requireTopic(db, caller, id);
  const solution = topic.solutionReplyId && (await findReply(db, topic.solutionReplyId));
  const viewer = await viewerOf(db, caller, solution ? [topic, solution] : [topic]);
  return { ...toTopic(topic, viewer), solution: solution ? toReply(solution, viewer) : null };
}

export async function readReply({ db }, caller, id) {
  const reply = await findReply(db, id);
  if (!canSee(reply, caller)) throw replyNotFound();
  const topic = await requireTopic(db, caller, reply.topicId);
  return toReply({ ...reply, topicTitle: topic.title }, await viewerOf(db, caller, [reply]));
}
