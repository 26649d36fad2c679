/** Registers the service worker. A new release downloads whole, then waits until `update` is called or the app closes. */
export function watchReleases(report) {
  const { serviceWorker } = navigator;
  // Some in-app browsers have none. The app then needs a network to open.
  if (!serviceWorker) return;

  let hasWorker = Boolean(serviceWorker.controller);
  let hasAsked = false;
  const reload = () => window.location.reload();

  serviceWorker.addEventListener('controllerchange', () => {
    if (hasAsked) reload();
    // The old release's files are gone, so other tabs move on too: later, or one could take the store from the first.
    else if (hasWorker) window.addEventListener('focus', reload);
    hasWorker = true;
  });

  function offerWaiting({ waiting }) {
    function update() {
      hasAsked = true;
      waiting.postMessage({ type: 'SKIP_WAITING' });
    }
    report({ update: waiting && hasWorker ? update : null });
  }

  async function lookForRelease() {
    const registration = await serviceWorker.register('/app/service-worker.js');
    const follow = () => registration.installing?.addEventListener('statechange', () => offerWaiting(registration));
    registration.onupdatefound = follow;
    follow();
    offerWaiting(registration);
    await registration.update();
  }

  // With no network this fails, and the next of these moments tries again.
  const look = () => document.visibilityState === 'visible' && lookForRelease().catch(() => {});
  window.addEventListener('load', look);
  window.addEventListener('online', look);
  document.addEventListener('visibilitychange', look);
}
