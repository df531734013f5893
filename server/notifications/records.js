import { toIso } from "#server/platform/http/shapes.js";

/**
 * One row of a user's inbox.
 *
 * @typedef {object} Notification
 * @property {string} id
 * @property {string} kind See rules/notifications.js
 * @property {string} targetType With `targetId`, what a tap opens
 * @property {string} targetId
 * @property {string | null} replyId The reply to scroll to
 * @property {string} title
 * @property {string | null} body
 * @property {boolean} read
 * @property {boolean} push False if it goes to the inbox only
 */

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
