/**
 * Registers the service worker. A new release downloads whole, then waits until `update` is called or the app closes.
 * Every worker is told `state.language`, which it keeps for use offline.
 */
export function watchReleases(state) {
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
    state.setState({ update: waiting && hasWorker ? update : null });
  }

  function tellLanguage({ installing, waiting, active } = {}) {
    const code = state.getState().language;
    if (code) [installing, waiting, active].forEach((worker) => worker?.postMessage({ type: 'KEEP_LANGUAGE', code }));
  }

  state.subscribe(({ language }, before) => {
    if (language !== before.language) serviceWorker.getRegistration().then(tellLanguage);
  });

  async function lookForRelease() {
    const registration = await serviceWorker.register('/app/service-worker.js');
    function follow() {
      registration.installing?.addEventListener('statechange', () => offerWaiting(registration));
      tellLanguage(registration);
    }
    registration.onupdatefound = follow;
    follow();
    offerWaiting(registration);
    await registration.update();
  }

  // With no network this fails, and the next of these moments tries again.
  const look = () => document.visibilityState === 'visible' && lookForRelease().catch(() => {});
  look();
  window.addEventListener('online', look);
  document.addEventListener('visibilitychange', look);
}
