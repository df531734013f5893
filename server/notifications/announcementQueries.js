import { countRows } from "#server/platform/database/counting.js";

import { findNotice } from "./queries.js";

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
 * and returns it with its notice. It returns nothing if another server has finished it meanwhile.
 */
export async function claimAnnouncement(db, noticeId, now) {
  const claimed = await db
    .updateTable("announcements")
    .set({ queuedAt: now })
    .where("noticeId", "=", noticeId)
    .returningAll()
    .executeTakeFirst();
  if (!claimed) return undefined;
  const notice = await findNotice(db, noticeId);
  return { notice, audience: JSON.parse(claimed.audience), reachedId: claimed.reachedId };
}

export async function advanceAnnouncement(db, noticeId, reachedId) {
  await db.updateTable("announcements").set({ reachedId }).where("noticeId", "=", noticeId).execute();
}

export async function deleteAnnouncement(db, noticeId) {
  await db.deleteFrom("announcements").where("noticeId", "=", noticeId).execute();
}

/** The next profile ids of an audience, in order. */
export async function findAudience(db, { followersOf, profileIds }, { afterId, limit }) {
  if (profileIds) return profileIds.filter((id) => id > afterId).slice(0, limit);
  const rows = await db
    .selectFrom("follows")
    .select("followerId")
    .where("followeeId", "=", followersOf)
    .where("followerId", ">", afterId)
    .orderBy("followerId")
    .limit(limit)
    .execute();
  return rows.map(({ followerId }) => followerId);
}

export const countAnnouncements = (db) => countRows(db, db.selectFrom("announcements"));
