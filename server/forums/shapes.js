import { MARKUP_LIMITS } from "@tarim-agi/rules/topicBody";

import {
  arrayOf,
  boolean,
  extended,
  integer,
  orNull,
  record,
  text,
  time,
} from "#server/platform/http/shapes.js";
import { personShape } from "#server/profiles/shapes.js";

export const forumShape = record({
  id: integer,
  scope: text,
  categoryId: orNull(integer),
  provinceId: orNull(integer),
  name: text,
});

const spanShape = record({ text, bold: boolean, italic: boolean, href: text });

function blocksShape(listDepth) {
  const list = listDepth > 0 && {
    ordered: boolean,
    start: integer,
    items: arrayOf(record({ blocks: blocksShape(listDepth - 1) })),
  };
  return arrayOf(record({ type: text, spans: arrayOf(spanShape), ...list }));
}

const postShape = record({
  id: text,
  authorId: orNull(text),
  author: orNull(personShape),
  authorBlocked: boolean,
  erased: boolean,
  status: text,
  hiddenCauses: arrayOf(text),
  createdAt: time,
  editedAt: orNull(time),
});

export const replyShape = extended(postShape, { topicId: text, topicTitle: text, body: text });

export const topicSummaryShape = extended(postShape, {
  withdrawn: boolean,
  forumId: integer,
  categoryId: integer,
  title: text,
  excerpt: text,
  photos: arrayOf(text),
  replyCount: integer,
  solutionReplyId: orNull(text),
  lastActivityAt: time,
});

export const topicShape = extended(topicSummaryShape, {
  body: text,
  blocks: blocksShape(MARKUP_LIMITS.listDepth),
  solution: orNull(replyShape),
});
