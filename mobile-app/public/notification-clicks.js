// Part of the service worker: a click on a reminder's notification opens that reminder.
/* global self */

async function openApp(path) {
  // The window that was used last comes first. It is told rather than reloaded, so nothing typed there is lost.
  const [open] = await self.clients.matchAll({ type: 'window' });
  if (!open) return self.clients.openWindow(path);
  open.postMessage({ type: 'notificationOpened', path });
  return open.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data.path));
});
