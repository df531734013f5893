/** Returns an item's `{ ownerId, hiddenBy, isPublic }`. */
export function findStanding(db, kind, id, now) {
  const item = db.selectFrom(kind.table).where("id", "=", id);
  return item
    .select([`${kind.ownerColumn} as ownerId`, "hiddenBy"])
    .select(({ exists }) => exists(item.select("id").where(kind.isPublic(now))).as("isPublic"))
    .executeTakeFirst();
}
