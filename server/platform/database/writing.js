/**
 * A query that locks a row until the transaction ends, by writing one of its columns back.
 * `FOR UPDATE` is an error on SQLite.
 */
export const lockRow = (db, table, id, column) =>
  db
    .updateTable(table)
    .set((row) => ({ [column]: row.ref(column) }))
    .where("id", "=", id);

/** Inserts a row unless one has its key, or another of its unique values. Returns whether it did. */
export async function insertIfNew(db, table, row) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}
