import { withCause, withoutCause } from "@tarim-agi/rules/hiding";

import { eraseRepliesOf } from "./ownerQueries.js";
import { isPublicIn, updatePost } from "./postQueries.js";
import { toExported, toReply } from "./records.js";
import { lockReply } from "./replyActions.js";
import { findAllRepliesOf, findReply } from "./replyQueries.js";
import { recountReplies } from "./topicQueries.js";

const changeCause =
  (change) =>
  async ({ db }, { id }, cause) => {
    const reply = await lockReply(db, id);
    if (!reply) return;
    await updatePost(db, "replies", id, { hiddenBy: change(reply.hiddenBy, cause) });
    await recountReplies(db, reply.topicId);
  };

const publicTopic = (row) =>
  row.selectFrom("topics").select("id").whereRef("id", "=", "replies.topicId").where(isPublicIn("topics"));

export default {
  name: "reply",
  table: "replies",
  ownerColumn: "authorId",
  label: "Yanıtınız",
  isListing: false,
  hasPhotos: false,
  isPublic: () => (row) => row.and([isPublicIn("replies")(row), row.exists(publicTopic)]),
  hide: changeCause(withCause),
  restore: changeCause(withoutCause),

  async findContent({ db }, id) {
    const row = await findReply(db, id);
    // Not the topic's title: a copy of it would outlive its own author's erasure.
    return row?.state === "posted" ? { title: null, text: row.body, photos: [], topicId: row.topicId } : null;
  },

  erase: ({ db }, profileId) => eraseRepliesOf(db, profileId),
  export: async ({ db }, profileId) => ({
    replies: await findAllRepliesOf(db, profileId, toExported(toReply)),
  }),
};
