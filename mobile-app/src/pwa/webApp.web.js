import { createStore } from 'zustand/vanilla';
import { watchInstall } from './install.web';
import { watchReleases } from './releases.web';
import { fetchSignedInScripts } from './signedInScripts.web';
import { tintBrowser } from './themeColor.web';

// By then, a visitor who is still at Sign-in has all that Garage needs.
const STORE_ANYWAY_MS = 8000;

/**
 * Makes the page an installable app that opens offline. `state` holds `isInTab` (not running as an installed app),
 * and the functions `install` and `update` while the browser offers one or a new release waits.
 * `storeRelease` starts the service worker, whose downloads would hold Garage up if they began at once.
 */
export function startWebApp({ preferences }) {
  const state = createStore(() => ({ isInTab: false, install: null, update: null, language: null }));
  watchInstall(state.setState);
  preferences.state.subscribe(({ theme }) => tintBrowser(theme));

  let isStoring = false;
  function storeRelease() {
    if (!isStoring) watchReleases(state);
    isStoring = true;
  }
  setTimeout(storeRelease, STORE_ANYWAY_MS);

  // They come from the device, and the browser compiles them while the app starts. The app itself retries a failure.
  if (navigator.serviceWorker?.controller) fetchSignedInScripts().catch(() => {});

  return {
    state,
    storeRelease,
    fetchSignedInScripts,
    keepLanguage: (language) => state.setState({ language }),
    // Some WebKit browsers have no storage manager.
    keepStorage: () => navigator.storage?.persist(),
  };
}
