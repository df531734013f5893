import { toIso } from "#server/platform/http/shapes.js";

export function toNotification(row) {
  return {
    id: row.id,
    recipientId: row.recipientId,
    kind: row.kind,
    targetType: row.targetType,
    targetId: row.targetId,
    replyId: row.replyId,
    title: row.title,
    body: row.body,
    read: Boolean(row.read),
    push: Boolean(row.push),
    createdAt: toIso(row.createdAt),
  };
}
