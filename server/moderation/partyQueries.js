export function findProfiles(db, ids) {
  return db.selectFrom("profiles").selectAll().where("id", "in", ids).execute();
}
