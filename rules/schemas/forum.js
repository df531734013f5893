import { forumOf } from "../forums.js";
import { FORUM_LIMITS } from "../limits.js";
import { bodyProblem, EMPTY_BODY } from "../topicBody.js";
import {
  categoryField,
  changesOf,
  choiceField,
  idField,
  lineField,
  photosField,
  textField,
} from "./fields.js";
import { pageField, searchField } from "./query.js";
import { object, string } from "./yup.js";

const forumField = () => choiceField("Listeden bir forum seçin.", (id) => Boolean(forumOf(id)));

const bodyField = () =>
  string()
    .meta({ description: "HTML. Bold, italic, lists, paragraphs and http(s) links are kept" })
    .test({
      name: "body",
      skipAbsent: true,
      test(html, { createError }) {
        const message = bodyProblem(html);
        return !message || createError({ message });
      },
    });

function suitsForum(categoryId, { parent }) {
  const fixed = forumOf(parent.forumId)?.categoryId;
  return !fixed || !categoryId || fixed === categoryId;
}

/** Without a `forumId`, a topic goes to the general forum of its category. */
export const topicSchema = object({
  title: lineField(FORUM_LIMITS.title).required("Konunuza bir başlık yazın."),
  body: bodyField().required(EMPTY_BODY),
  forumId: forumField(),
  categoryId: categoryField("forum")
    .required("Kategori seçin.")
    .test("forum", "Genel forumlarda kategori, forumun kategorisiyle aynı olmalı.", suitsForum),
  photos: photosField(FORUM_LIMITS.photos),
});

function withForumCategory(topic) {
  const categoryId = topic?.categoryId ?? forumOf(Number(topic?.forumId))?.categoryId;
  return categoryId ? { ...topic, categoryId } : topic;
}

/** In a general forum, the category may be left out. */
export const newTopicSchema = topicSchema.shape({ id: idField() }).transform(withForumCategory);
export const topicChangesSchema = changesOf(topicSchema.omit(["forumId"]));
export const solutionSchema = object({ replyId: idField().nullable().defined() });

export const replySchema = object({ body: textField(FORUM_LIMITS.reply).required("Yanıtınızı yazın.") });
export const replyChangesSchema = changesOf(replySchema);
export const newReplySchema = replySchema.shape({ id: idField(), topicId: idField().required() });

export const topicListQuery = object({
  forum: forumField(),
  q: searchField(),
  author: idField(),
  page: pageField(),
});

export const replyListQuery = object({
  topic: idField().when("author", {
    is: undefined,
    then: (topic) => topic.required("Bir konu veya yazar belirtin."),
  }),
  author: idField(),
  order: string().oneOf(["oldest", "newest"]),
  page: pageField(),
});
