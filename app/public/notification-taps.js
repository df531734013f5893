// Part of the service worker, which alone receives a tap on a notification that it showed.

async function openTapped(notification) {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (!page) return self.clients.openWindow(`/bildirimler?ac=${notification.id}`);
  page.postMessage({ tapped: notification });
  return page.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openTapped(event.notification.data));
});
