// A browser holds nothing for later, so each message is shown when its time comes while the app is open.
const PERMISSIONS = { granted: 'granted', default: 'askable' };
const listeners = new Set();
const onShow = new Set();

// Safari on an iPhone has no Notification until the app is added to the Home Screen.
const permissionOf = (permission) => PERMISSIONS[permission] ?? 'refused';
const tell = (path) => listeners.forEach((listener) => listener(path));

async function activeWorker() {
  const registration = await navigator.serviceWorker?.getRegistration('/app/');
  return registration?.active ? registration : null;
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.type === 'notificationOpened') tell(data.path);
});

export default {
  capacity: 0,
  permission: async () => permissionOf(window.Notification?.permission),
  ask: async () => permissionOf(await window.Notification?.requestPermission()),

  async show({ id, title, body, path }) {
    const options = { body, tag: id, data: { path }, icon: document.querySelector('link[rel~="icon"]')?.href };
    // Chrome on Android shows notifications only through the service worker, which passes their clicks back.
    const worker = await activeWorker();
    if (worker) return worker.showNotification(title, options);
    const notification = new Notification(title, options);
    onShow.add(notification);
    notification.onclose = () => onShow.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tell(path);
    };
  },

  async clear() {
    const throughWorker = (await (await activeWorker())?.getNotifications?.()) ?? [];
    [...onShow, ...throughWorker].forEach((notification) => notification.close());
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
