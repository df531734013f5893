import { atomically } from "#server/platform/transactions.js";

import { findInterested } from "./categoryQueries.js";
import { chunkSize, followUp, send, storeNotice } from "./delivery.js";
import { choosePushed } from "./pushes.js";
import { findNotice, findRecipients } from "./queries.js";
import { isNoticeShown } from "./visibilityQueries.js";

const EVENT = "category-notice";

/**
 * Notifies everyone with an interest in `message.categoryId`. One row is stored however many they
 * are, and only those who are connected cost any work now.
 */
export function notifyInterested(context, message) {
  return atomically(context, async (context) => {
    const { id } = await storeNotice(context, message);
    context.afterCommit(() => context.realtime.emitToServers(EVENT, id));
  });
}

function sendChunk(context, noticeId, profileIds) {
  return atomically(context, async (context) => {
    const { db } = context;
    if (!(await isNoticeShown(db, noticeId))) return;
    const notice = await findNotice(db, noticeId);
    const recipients = await findRecipients(db, await findInterested(db, notice, profileIds), notice.actorId);
    const { pushed, silent } = await choosePushed(db, notice, recipients, context.now());
    send(context, context.realtime.emitToEachHere, notice, { pushed, silent });
    await followUp(context, notice, [...pushed, ...silent]);
  });
}

/**
 * Returns a worker's step, which sends category notices to a chunk of this server's sockets. The queue
 * need not survive the server: its sockets do not either, and their apps catch up from the inbox.
 */
export function categoryStep(context, { wake, onError }) {
  const noticeIds = [];
  let remaining;
  context.realtime.onServerEvent(EVENT, (id) => {
    noticeIds.push(id);
    wake();
  });

  return async () => {
    if (noticeIds.length === 0) return false;
    remaining ??= context.realtime.connectedProfileIds();
    const chunk = remaining.splice(0, chunkSize(context.db));
    if (chunk.length > 0) await sendChunk(context, noticeIds[0], chunk).catch(onError);
    if (remaining.length === 0) {
      noticeIds.shift();
      remaining = undefined;
    }
    return true;
  };
}
