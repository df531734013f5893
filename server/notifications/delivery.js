import { randomUUID } from "node:crypto";

import { isPostgres } from "#server/platform/database/columns.js";

import { choosePushed } from "./pushes.js";
import { findRecipients, insertNotice, insertNotifications } from "./queries.js";
import { toNotification } from "./records.js";
import { isNoticeShown } from "./visibilityQueries.js";

/**
 * How many inboxes one step writes to. SQLite holds up other requests meanwhile, so its steps are
 * short; PostgreSQL does not, and there fewer steps save round trips.
 */
export const chunkSize = (db) => (isPostgres(db) ? 1500 : 400);

export async function storeNotice(
  { db, now },
  { actorId = null, kind, targetType, targetId, replyId = null, title, body = null },
) {
  const notice = { id: randomUUID(), actorId, kind, targetType, targetId, replyId, title, body };
  await insertNotice(db, { ...notice, createdAt: now() });
  return notice;
}

/**
 * Puts a notice into the inboxes of some profiles, within a transaction, and answers the
 * ids of those who are told. While its subject is hidden it is stored in silence, ready to show.
 */
export async function deliver(context, notice, profileIds) {
  if (profileIds.length === 0) return [];
  const { db } = context;
  const recipients = await findRecipients(db, profileIds, notice.actorId);
  const told = recipients.map(({ id }) => id);

  const createdAt = context.now();
  const isShown = await isNoticeShown(db, notice.id);
  const pushed = new Set(isShown ? await choosePushed(db, notice, recipients, createdAt) : []);
  const silent = told.filter((id) => !pushed.has(id));
  await insertNotifications(db, [...pushed], { noticeId: notice.id, push: 1, createdAt });
  await insertNotifications(db, silent, { noticeId: notice.id, push: 0, createdAt });
  if (!isShown) return [];

  const notification = toNotification({ ...notice, createdAt });
  context.afterCommit(() => {
    context.realtime.emitToEach([...pushed], "notification", { ...notification, push: true });
    context.realtime.emitToEach(silent, "notification", { ...notification, push: false });
  });
  return told;
}
