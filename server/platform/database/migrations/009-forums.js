import { keyType, primary, required, startsAt } from "../columns.js";

// A post may outlive its author, as an empty placeholder.
const author = (column) => column.references("profiles.id").onDelete("set null");

export async function up(db) {
  const key = keyType(db);
  const index = (name, table, columns) => db.schema.createIndex(name).on(table).columns(columns).execute();

  await db.schema
    .createTable("topics")
    .addColumn("id", key, primary)
    .addColumn("forumId", "integer", required)
    .addColumn("categoryId", "integer", required)
    .addColumn("authorId", key, author)
    .addColumn("state", "text", startsAt("posted"))
    .addColumn("hiddenBy", "integer", startsAt(0))
    .addColumn("replyCount", "integer", startsAt(0))
    .addColumn("solutionReplyId", key)
    .addColumn("createdAt", "bigint", required)
    .addColumn("editedAt", "bigint")
    .addColumn("lastActivityAt", "bigint", required)
    .addColumn("title", "text", required)
    .addColumn("excerpt", "text", required)
    .addColumn("photos", "text", required)
    .addColumn("blocks", "text", required)
    .execute();
  await index("topicsByActivity", "topics", ["lastActivityAt", "id"]);
  await index("topicsByForum", "topics", ["forumId", "lastActivityAt", "id"]);
  await index("topicsByAuthor", "topics", ["authorId", "lastActivityAt", "id"]);

  await db.schema
    .createTable("replies")
    .addColumn("id", key, primary)
    .addColumn("topicId", key, (column) => column.notNull().references("topics.id"))
    .addColumn("authorId", key, author)
    .addColumn("state", "text", startsAt("posted"))
    .addColumn("hiddenBy", "integer", startsAt(0))
    .addColumn("createdAt", "bigint", required)
    .addColumn("editedAt", "bigint")
    .addColumn("body", "text", required)
    .execute();
  await index("repliesByTopic", "replies", ["topicId", "createdAt", "id"]);
  await index("repliesByAuthor", "replies", ["authorId", "createdAt", "id"]);
}
