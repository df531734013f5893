const STANDINGS = { granted: "granted", default: "unasked", denied: "blocked" };

const tapListeners = new Set();
const shownByPage = new Set();

const workerRegistration = () => navigator.serviceWorker?.getRegistration();

const reportTap = (notification) => tapListeners.forEach((listener) => listener(notification));
navigator.serviceWorker?.addEventListener("message", ({ data }) => data.tapped && reportTap(data.tapped));

function showFromPage(notification, options) {
  const shown = new Notification(notification.title, options);
  shownByPage.add(shown);
  shown.onclose = () => shownByPage.delete(shown);
  shown.onclick = () => {
    window.focus();
    shown.close();
    reportTap(notification);
  };
}

export const notificationTray = {
  // Safari on an iPhone has none, until the site is added to the home screen.
  permission: async () => STANDINGS[window.Notification?.permission] ?? "unsupported",

  askPermission: async () => STANDINGS[await Notification.requestPermission()],

  async show(notification) {
    const { id, title, body } = notification;
    // With the tag, several open tabs show one notification between them.
    const options = { body: body ?? "", tag: id, lang: "tr", icon: "/icon-192.png" };
    const registration = await workerRegistration();
    if (!registration?.active) return showFromPage(notification, options);

    // Chrome on Android shows only a worker's. The worker gets the tap too: see public/notification-taps.js.
    return registration.showNotification(title, { ...options, data: notification });
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  async clear() {
    const shownByWorker = (await (await workerRegistration())?.getNotifications?.()) ?? [];
    [...shownByPage, ...shownByWorker].forEach((shown) => shown.close());
  },
};
