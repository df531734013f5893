const viewsSince = (db, viewerId, since) =>
  db.selectFrom("phoneViews").where("viewerId", "=", viewerId).where("shownAt", ">", since);

export async function wasPhoneShown(db, { viewerId, ownerId }, since) {
  return Boolean(
    await viewsSince(db, viewerId, since).select("ownerId").where("ownerId", "=", ownerId).executeTakeFirst(),
  );
}

export async function countPhoneViews(db, viewerId, since) {
  const { count } = await viewsSince(db, viewerId, since)
    .select(db.fn.countAll().as("count"))
    .executeTakeFirst();
  return count;
}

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
