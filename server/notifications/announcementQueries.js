export async function insertAnnouncement(db, announcement) {
  await db.insertInto("announcements").values(announcement).execute();
}

/** The announcement that has waited longest for its next chunk, but for some. */
export function findNextAnnouncement(db, exceptIds) {
  return db
    .selectFrom("announcements")
    .select("noticeId")
    .$if(exceptIds.length > 0, (all) => all.where("noticeId", "not in", exceptIds))
    .orderBy("queuedAt")
    .limit(1)
    .executeTakeFirst();
}

/**
 * Sends an announcement to the back of the queue, which also locks it until the transaction ends,
 * and answers it with its notice. It answers nothing if another server has finished it meanwhile.
 */
export async function claimAnnouncement(db, noticeId, now) {
  const claimed = await db
    .updateTable("announcements")
    .set({ queuedAt: now })
    .where("noticeId", "=", noticeId)
    .returningAll()
    .executeTakeFirst();
  if (!claimed) return undefined;
  const notice = await db.selectFrom("notices").selectAll().where("id", "=", noticeId).executeTakeFirst();
  return { notice, audience: JSON.parse(claimed.audience), reachedId: claimed.reachedId };
}

export async function advanceAnnouncement(db, noticeId, reachedId) {
  await db.updateTable("announcements").set({ reachedId }).where("noticeId", "=", noticeId).execute();
}

export async function deleteAnnouncement(db, noticeId) {
  await db.deleteFrom("announcements").where("noticeId", "=", noticeId).execute();
}

/** The next profile ids of an audience, in order. */
export async function findAudience(db, { followersOf, interestedIn }, { afterId, limit }) {
  const [members, id] = followersOf
    ? [db.selectFrom("follows").where("followeeId", "=", followersOf), "followerId"]
    : [db.selectFrom("interests").where("categoryId", "=", interestedIn), "profileId"];
  const rows = await members.select(id).where(id, ">", afterId).orderBy(id).limit(limit).execute();
  return rows.map((row) => row[id]);
}
