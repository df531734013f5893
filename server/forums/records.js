import { causesOf, CLOSES_PHOTOS } from "@tarim-agi/rules/hiding";
import { seesHidden } from "@tarim-agi/rules/permissions";

import { toIso } from "#server/platform/http/shapes.js";
import { personOf } from "#server/profiles/person.js";

import { blocksToHtml } from "./blocks.js";

/**
 * What topics and replies share, as the API returns them.
 *
 * @typedef {object} Post
 * @property {string} id
 * @property {string | null} authorId Null if the author is erased, or hidden from the viewer
 * @property {object | null} author A Person, or null with `authorId`
 * @property {boolean} authorBlocked The app collapses such a post
 * @property {boolean} erased An empty placeholder, left so that the thread still reads
 * @property {"visible" | "hidden"} status
 * @property {string | null} editedAt
 */

/** @typedef {Post & { forumId, categoryId, title, body, blocks, photos, replyCount, solutionReplyId }} Topic */
/** @typedef {Post & { topicId, topicTitle, body }} Reply */

// A viewer is a caller's profile with `blockedIds`, or nothing for a visitor.

function toPost(row, viewer) {
  const isAuthorHidden = row.authorId !== null && (row.authorHiddenBy !== 0 || row.authorLeavingAt !== null);
  const showsAuthor = row.authorId !== null && (!isAuthorHidden || seesHidden(viewer, row.authorId));
  return {
    id: row.id,
    authorId: showsAuthor ? row.authorId : null,
    author: showsAuthor ? personOf(row) : null,
    authorBlocked: viewer?.blockedIds?.includes(row.authorId) ?? false,
    erased: row.state === "erased",
    status: row.hiddenBy === 0 ? "visible" : "hidden",
    hiddenCauses: causesOf(row.hiddenBy),
    createdAt: toIso(row.createdAt),
    editedAt: toIso(row.editedAt),
  };
}

export function toTopicSummary(row, viewer) {
  const showsPhotos = !(row.authorHiddenBy & CLOSES_PHOTOS) || seesHidden(viewer, row.authorId);
  return {
    ...toPost(row, viewer),
    withdrawn: row.state === "withdrawn",
    forumId: row.forumId,
    categoryId: row.categoryId,
    title: row.title,
    excerpt: row.excerpt,
    photos: showsPhotos ? JSON.parse(row.photos) : [],
    replyCount: row.replyCount,
    solutionReplyId: row.solutionReplyId,
    lastActivityAt: toIso(row.lastActivityAt),
  };
}

export function toTopic(row, viewer) {
  const blocks = JSON.parse(row.blocks);
  return { ...toTopicSummary(row, viewer), body: blocksToHtml(blocks), blocks };
}

export function toReply(row, viewer) {
  return { ...toPost(row, viewer), topicId: row.topicId, topicTitle: row.topicTitle, body: row.body };
}

/** A post for its author's data, without what only a screen needs. */
export const toExported = (present) => (row) => {
  const { author, authorBlocked, erased, withdrawn, blocks, excerpt, ...post } = present(row, {
    id: row.authorId,
  });
  return post;
};
