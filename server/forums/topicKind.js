import { withCause, withoutCause } from "@tarim-agi/rules/hiding";

import { indexWhere } from "#server/search/entryQueries.js";

import { blocksToText } from "./blocks.js";
import { deleteTopicRows, findSomeTopicsOf } from "./ownerQueries.js";
import { isPublicIn, updatePost } from "./postQueries.js";
import { toExported, toTopic } from "./records.js";
import { isAnsweredByOthers } from "./replyQueries.js";
import { TOPIC_INDEX } from "./searchIndex.js";
import { leavePlaceholder, toCategoryColumns } from "./topicContent.js";
import { findAllTopicsOf, findTopic, lockTopic } from "./topicQueries.js";

const ERASED_AT_ONCE = 20;

const changeCause =
  (change) =>
  async ({ db }, { id }, cause) => {
    await lockTopic(db, id);
    const topic = await findTopic(db, id);
    if (topic) await updatePost(db, "topics", id, { hiddenBy: change(topic.hiddenBy, cause) });
  };

export default {
  name: "topic",
  table: "topics",
  ownerColumn: "authorId",
  label: "Konunuz",
  isListing: false,
  hasPhotos: true,
  isPublic: () => isPublicIn("topics"),
  searchIndex: TOPIC_INDEX,
  hide: changeCause(withCause),
  restore: changeCause(withoutCause),

  async findContent({ db }, id) {
    const row = await findTopic(db, id);
    if (row?.state !== "posted") return null;
    const { title, blocks, photos, categoryId } = toTopic(row, { id: row.authorId });
    return { title, text: blocksToText(blocks), photos, categoryId, blocks };
  },

  async refile({ db }, id, { categoryId }) {
    await lockTopic(db, id);
    await updatePost(db, "topics", id, toCategoryColumns(await findTopic(db, id), categoryId));
    await indexWhere(db, TOPIC_INDEX, "id", id);
  },

  // A topic that others answered stays as an empty placeholder.
  async erase(context, profileId) {
    const { db } = context;
    const topics = await findSomeTopicsOf(db, profileId, ERASED_AT_ONCE);
    for (const topic of topics) {
      await leavePlaceholder(context, topic, "erased");
      if (!(await isAnsweredByOthers(db, topic))) await deleteTopicRows(db, topic.id);
    }
    return topics.length === ERASED_AT_ONCE;
  },

  export: async ({ db }, profileId) => ({
    topics: await findAllTopicsOf(db, profileId, toExported(toTopic)),
  }),
};
