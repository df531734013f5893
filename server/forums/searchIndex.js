import { documentTokens } from "@tarim-agi/rules/search/documents";

import { blocksToText } from "./blocks.js";

/** @type {import("#server/search/entryQueries.js").SearchIndex} */
export const TOPIC_INDEX = {
  kind: "topic",
  table: "topicSearch",
  source: "topics",
  key: "id",
  revision: 1,
  records: (db) => db.selectFrom("topics").select(["id", "title", "blocks"]),
  // A deleted topic and a placeholder have no title.
  tokensOf: ({ title, blocks }) =>
    title ? documentTokens({ kind: "topic", title, description: blocksToText(JSON.parse(blocks)) }) : null,
};
