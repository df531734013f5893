import { countRows } from "#server/platform/database/counting.js";

const viewsSince = (db, viewerId, since) =>
  db.selectFrom("phoneViews").where("viewerId", "=", viewerId).where("shownAt", ">", since);

export async function wasPhoneShown(db, { viewerId, ownerId }, since) {
  return Boolean(
    await viewsSince(db, viewerId, since).select("ownerId").where("ownerId", "=", ownerId).executeTakeFirst(),
  );
}

export const countPhoneViews = (db, viewerId, since) => countRows(db, viewsSince(db, viewerId, since));

export const findPhoneViewsBy = (db, viewerId) =>
  viewsSince(db, viewerId, 0).select(["ownerId", "shownAt"]).execute();

export async function recordPhoneView(db, view) {
  await db
    .insertInto("phoneViews")
    .values(view)
    .onConflict((conflict) =>
      conflict.columns(["viewerId", "ownerId"]).doUpdateSet({ shownAt: view.shownAt }),
    )
    .execute();
}

export async function forgetPhoneViews(db, before) {
  await db.deleteFrom("phoneViews").where("shownAt", "<=", before).execute();
}
