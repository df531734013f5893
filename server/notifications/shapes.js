import { boolean, integer, listOf, orNull, record, text, time } from "#server/platform/http/shapes.js";

const notificationShape = record({
  id: text,
  recipientId: text,
  kind: text,
  targetType: text,
  targetId: text,
  replyId: orNull(text),
  title: text,
  body: orNull(text),
  read: boolean,
  push: boolean,
  createdAt: time,
});

export const inboxShape = listOf(notificationShape, { unreadCount: integer });
