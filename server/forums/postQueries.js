import { PERSON_COLUMNS } from "#server/profiles/person.js";

// What topics and replies share. A post's `state` is "posted" or "deleted", or it is an empty
// placeholder: "erased" with its author's account, or "withdrawn" by the author of an answered topic.

/** A condition for `where`: everyone may see the post in this table. */
export const isPublicIn = (table) => (row) =>
  row.and([row(`${table}.state`, "!=", "deleted"), row(`${table}.hiddenBy`, "=", 0)]);

export const postsWithAuthor = (db, table) =>
  db
    .selectFrom(table)
    .leftJoin("profiles", "profiles.id", `${table}.authorId`)
    .select(PERSON_COLUMNS)
    .select(["profiles.hiddenBy as authorHiddenBy", "profiles.deletionRequestedAt as authorLeavingAt"]);

/** Narrows a query to what a list shows. Authors also find their hidden posts among their own. */
export function listable(query, table, { author, viewerId }) {
  if (!author) return query.where(isPublicIn(table)).where(`${table}.state`, "!=", "withdrawn");
  const written = query.where(`${table}.authorId`, "=", author);
  return author === viewerId
    ? written.where(`${table}.state`, "=", "posted")
    : written.where(isPublicIn(table));
}

export async function insertPost(db, table, post) {
  await db.insertInto(table).values(post).execute();
}

export async function updatePost(db, table, id, changes) {
  await db.updateTable(table).set(changes).where("id", "=", id).execute();
}
