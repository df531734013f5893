import { randomUUID } from "node:crypto";

import { isPostgres } from "#server/platform/database/columns.js";

import { choosePushed } from "./pushes.js";
import { findRecipients, insertNotice, insertNotifications } from "./queries.js";
import { toNotification } from "./records.js";
import { isNoticeShown } from "./visibilityQueries.js";

/**
 * How many users one step reaches. SQLite holds up other requests meanwhile, so its steps are
 * short; PostgreSQL does not, and there fewer steps save round trips.
 */
export const chunkSize = (db) => (isPostgres(db) ? 1500 : 400);

export async function storeNotice(
  { db, now },
  { actorId = null, kind, targetType, targetId, replyId = null, title, body = null, categoryId = null },
) {
  const notice = { id: randomUUID(), actorId, kind, targetType, targetId, replyId, title, body, categoryId };
  await insertNotice(db, { ...notice, createdAt: now() });
  return notice;
}

const followUps = new Map();

/** Runs `work(context, notice, toldIds)` with each chunk that is sent in the background, for one kind. */
export function whenAnnounced(kind, work) {
  followUps.set(kind, work);
}

export async function followUp(context, notice, told) {
  if (told.length > 0) await followUps.get(notice.kind)?.(context, notice, told);
}

/** Emits a notice once the transaction commits. */
export function send(context, emit, notice, { pushed, silent }) {
  const notification = toNotification(notice);
  context.afterCommit(() => {
    emit(pushed, "notification", { ...notification, push: true });
    emit(silent, "notification", { ...notification, push: false });
  });
}

/**
 * Puts a notice into the inboxes of some profiles, within a transaction, and returns the
 * ids of those who are told. While its subject is hidden it is stored in silence, ready to show.
 */
export async function deliver(context, notice, profileIds) {
  if (profileIds.length === 0) return [];
  const { db } = context;
  const recipients = await findRecipients(db, profileIds, notice.actorId);
  const told = recipients.map(({ id }) => id);

  const createdAt = context.now();
  const isShown = await isNoticeShown(db, notice.id);
  const { pushed, silent } = isShown
    ? await choosePushed(db, notice, recipients, createdAt)
    : { pushed: [], silent: told };
  await insertNotifications(db, pushed, { noticeId: notice.id, push: 1, createdAt });
  await insertNotifications(db, silent, { noticeId: notice.id, push: 0, createdAt });
  if (!isShown) return [];

  send(context, context.realtime.emitToEach, { ...notice, createdAt }, { pushed, silent });
  return told;
}
