import { KINDS } from "#server/platform/kinds.js";

import { findStanding } from "./targetQueries.js";

/** Returns `{ ownerId, hiddenBy, isPublic, content }`, or null for an item that is gone. */
export async function findTarget(context, { targetType, targetId }) {
  const kind = KINDS[targetType];
  const content = await kind.findContent(context, targetId);
  return content && { ...(await findStanding(context.db, kind, targetId, context.now())), content };
}

export const hideTarget = (context, { targetType, targetId, ownerId }, cause) =>
  KINDS[targetType].hide(context, { ownerId, id: targetId }, cause);

export const restoreTarget = (context, { targetType, targetId, ownerId }, cause) =>
  KINDS[targetType].restore(context, { ownerId, id: targetId }, cause);
