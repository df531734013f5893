import { forumOf } from "@tarim-agi/rules/forums";
import { withoutCause } from "@tarim-agi/rules/hiding";
import { tidyLine } from "@tarim-agi/rules/text";
import { bodyProblem } from "@tarim-agi/rules/topicBody";

import { withdrawNotifications } from "#server/notifications/notify.js";
import { invalid } from "#server/platform/errors.js";
import { indexWhere } from "#server/search/entryQueries.js";
import { attachUploads, removeUploadReferences } from "#server/uploads/references.js";

import { blocksToHtml, blocksToText } from "./blocks.js";
import { htmlToBlocks } from "./htmlToBlocks.js";
import { updatePost } from "./postQueries.js";
import { TOPIC_INDEX } from "./searchIndex.js";

const EXCERPT_LENGTH = 160;

/** The blocks of a body as it was sent. What cleaning leaves of it must be a valid body too. */
export function readBody(html) {
  const blocks = htmlToBlocks(html);
  const problem = bodyProblem(blocksToHtml(blocks));
  if (problem) throw invalid({ body: problem });
  return blocks;
}

function excerptOf(blocks) {
  const characters = [...tidyLine(blocksToText(blocks))];
  const start = characters.slice(0, EXCERPT_LENGTH).join("");
  return characters.length > EXCERPT_LENGTH ? `${start.replace(/ \S*$/, "")}…` : start;
}

export function toContentColumns({ title, blocks, photos }) {
  return {
    title,
    excerpt: excerptOf(blocks),
    blocks: JSON.stringify(blocks),
    photos: JSON.stringify(photos),
  };
}

/** A general forum is its category, so a new category moves the topic. */
export const toCategoryColumns = ({ forumId }, categoryId) => ({
  categoryId,
  forumId: forumOf(forumId).scope === "general" ? categoryId : forumId,
});

/** Call it once the topic is stored. */
export async function linkContent(context, { id, authorId }, { photos }) {
  await attachUploads(context, { field: "photos", holderId: id, ownerId: authorId, urls: photos });
  await indexWhere(context.db, TOPIC_INDEX, "id", id);
}

/** Removes what a topic's author wrote, with every copy of it, and applies `changes` to the row. */
export async function emptyTopic(context, id, changes) {
  const nothing = toContentColumns({ title: "", blocks: [], photos: [] });
  await updatePost(context.db, "topics", id, { ...nothing, editedAt: null, ...changes });
  await removeUploadReferences(context, id);
  await indexWhere(context.db, TOPIC_INDEX, "id", id);
  await withdrawNotifications(context, id);
}

/** Leaves a topic as a nameless, empty frame for its replies, in the `state` that says why. */
export function leavePlaceholder(context, { id, hiddenBy }, state) {
  // What was reported is gone, so no moderator could bring the others' replies back.
  return emptyTopic(context, id, { state, authorId: null, hiddenBy: withoutCause(hiddenBy, "reports") });
}
