import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { v4 as newId } from "uuid";

import { backgroundTask } from "#/device/backgroundTask";
import { notificationTray } from "#/device/notificationTray";
import { useSession } from "#/stores/session";
import { writeToDevice } from "#/stores/storage";

import { onLive } from "./live";
import { notificationsApi } from "./notifications";

const KEYS = { token: "pushToken", shown: "shownPushes", checkedUntil: "inboxCheckedUntil" };
const CATCH_UP_PAGES = 5;
// Twice what one catch-up can bring.
const REMEMBERED = 200;

const receivers = new Set();
let stopListening;
let queue = Promise.resolve();

/** The socket and a catch-up often bring the same push at once, so they take turns. */
function inTurn(work) {
  // A push that could not be shown is still in the inbox, and the next catch-up tries it again.
  queue = queue.then(work).catch(() => {});
  return queue;
}

/** Returns whether the user could be told. */
async function present(pushes) {
  if (AppState.currentState === "active") {
    receivers.forEach((receive) => receive(pushes));
    return receivers.size > 0;
  }
  if ((await notificationTray.permission()) !== "granted") return false;
  for (const push of [...pushes].reverse()) await notificationTray.show(push);
  return true;
}

/** Returns false if something is left to show. */
async function showOnce(notifications) {
  const shown = JSON.parse(await AsyncStorage.getItem(KEYS.shown)) ?? [];
  const ownId = useSession.getState().profile?.id;
  const due = notifications.filter(
    ({ id, recipientId, push, read }) => push && !read && recipientId === ownId && !shown.includes(id),
  );
  if (due.length === 0) return true;
  if (!(await present(due))) return false;
  const ids = [...due.map(({ id }) => id), ...shown];
  await writeToDevice(KEYS.shown, JSON.stringify(ids.slice(0, REMEMBERED)));
  return true;
}

/** The inbox from its first page back to the last catch-up: a day's new topics can bury a reply. */
async function readSince(checkedUntil, firstPage) {
  const pages = [firstPage];
  const hasMoreNews = ({ items, nextPage }) =>
    nextPage && checkedUntil && items.at(-1)?.createdAt > checkedUntil;
  while (pages.length < CATCH_UP_PAGES && hasMoreNews(pages.at(-1)))
    pages.push(await notificationsApi.list({ page: pages.at(-1).nextPage }));
  return pages.flatMap(({ items }) => items);
}

/** Push without a vendor: what the socket or a look at the inbox brings is shown on this device, once. */
export const pushGateway = {
  /** Starts showing pushes, and returns this device's token. It never asks for permission. */
  async register() {
    stopListening ??= onLive("notification", (notification) => inTurn(() => showOnce([notification])));
    await backgroundTask.start();
    const token = (await AsyncStorage.getItem(KEYS.token)) ?? newId();
    await writeToDevice(KEYS.token, token);
    return token;
  },

  /**
   * While the app is in front, new pushes go to `receive`, newest first, and not to the system's
   * tray. Returns a function that stops.
   */
  onReceive(receive) {
    receivers.add(receive);
    return () => receivers.delete(receive);
  },

  /** Shows what came while no socket was open, and returns the inbox's first page. */
  async catchUp() {
    const page = await notificationsApi.list();
    await inTurn(async () => {
      const news = await readSince(await AsyncStorage.getItem(KEYS.checkedUntil), page);
      if (await showOnce(news))
        await writeToDevice(KEYS.checkedUntil, news[0]?.createdAt ?? new Date(0).toISOString());
    });
    return page;
  },

  unregister() {
    stopListening?.();
    stopListening = undefined;
    return inTurn(() =>
      Promise.all([
        backgroundTask.stop(),
        notificationTray.clear(),
        AsyncStorage.multiRemove(Object.values(KEYS)),
      ]),
    );
  },
};
