import { MOST_COUNTED, PAGE_SIZE } from "@tarim-agi/rules/limits";

import { collectBatches } from "#server/platform/batches.js";
import { mapPage, readPage, toPage } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";

import {
  countUnreadInCategories,
  findCategoryEntries,
  findReader,
  insertReads,
  moveReadMarks,
} from "./categoryQueries.js";
import { countUnread, findOwnEntries, findUnreadOfReplies, markAsRead } from "./inboxQueries.js";
import { latestTopicPush } from "./pushes.js";
import { toNotification } from "./records.js";

// An inbox has two sources: the user's own rows, and the notices of the categories that interest them.

const newestFirst = (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);

const positionOf = ({ createdAt, id }) => [createdAt, id];

export async function findWholeInbox(db, profileId) {
  const reader = await findReader(db, profileId);
  const own = await collectBatches((range) => findOwnEntries(db, profileId, range), positionOf);
  const shared = await collectBatches((range) => findCategoryEntries(db, reader, range), positionOf);
  return [...own, ...shared].sort(newestFirst);
}

export async function listInbox(context, caller, { page }) {
  const { db } = context;
  const { offset, after } = readPage(page, ["integer", "text"]);
  const range = { page, limit: offset + PAGE_SIZE + 1 };
  const reader = await findReader(db, caller.id);

  const shared = await findCategoryEntries(db, reader, range);
  const pushedId = await latestTopicPush(context, caller.id, after ? undefined : shared[0]);
  for (const entry of shared) entry.push = entry.id === pushedId;

  const entries = [...(await findOwnEntries(db, caller.id, range)), ...shared].sort(newestFirst);
  const unread = (await countUnread(db, caller.id)) + (await countUnreadInCategories(db, reader));
  return {
    ...mapPage(toPage(entries.slice(offset), positionOf), toNotification),
    unreadCount: Math.min(unread, MOST_COUNTED),
  };
}

function markRead(context, profileId, ids) {
  return atomically(context, async ({ db, now, realtime, afterCommit }) => {
    await markAsRead(db, profileId, ids);
    if (!ids) await moveReadMarks(db, profileId, now());
    // After "all", this finds only what a server whose clock is ahead has posted.
    await insertReads(db, await findReader(db, profileId), ids);
    afterCommit(() => realtime.emitToEach([profileId], "notification:read", {}));
  });
}

/** Marks `ids` and the notifications of `replyIds` as read, or with neither everything. Returns the first page. */
export async function readNotifications(context, caller, { ids, replyIds }) {
  const ofReplies = replyIds?.length ? await findUnreadOfReplies(context.db, caller.id, replyIds) : [];
  const chosen = ids || replyIds ? [...(ids ?? []), ...ofReplies] : undefined;
  if (chosen?.length !== 0) await markRead(context, caller.id, chosen);
  return listInbox(context, caller, {});
}
