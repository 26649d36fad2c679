import { createStore } from 'zustand/vanilla';
import { watchInstall } from './install.web';
import { watchReleases } from './releases.web';
import { fetchSignedInScripts } from './signedInScripts.web';
import { tintBrowser } from './themeColor.web';

/**
 * Makes the page an installable app that opens offline. `state` holds `isInTab` (not running as an installed app),
 * and the functions `install` and `update` while the browser offers one or a new release waits.
 * `storeRelease` starts the service worker, whose downloads would hold up a first visit's Garage.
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

  const isStored = Boolean(navigator.serviceWorker?.controller);
  if (isStored) window.addEventListener('load', storeRelease);
  // Fonts that arrive after the first screen have it laid out twice. One that fails leaves the phone's own.
  document.fonts.forEach((font) => font.load().catch(() => {}));
  // These come from the device, and the browser compiles them while the app starts. The app itself retries a failure.
  if (isStored) fetchSignedInScripts().catch(() => {});

  return {
    state,
    /** Whether this page's files come from the device. */
    isStored,
    storeRelease,
    fetchSignedInScripts,
    keepLanguage: (language) => state.setState({ language }),
    // Some WebKit browsers have no storage manager.
    keepStorage: () => navigator.storage?.persist(),
  };
}
