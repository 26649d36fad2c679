import { createStore } from 'zustand/vanilla';
import { watchInstall } from './install.web';
import { watchReleases } from './releases.web';
import { fetchSignedInScripts } from './signedInScripts.web';
import { tintBrowser } from './themeColor.web';

/** Keeps the link, or the browser's compiler, busy while the app starts. */
export function startDownloads() {
  // Fonts that arrive after the first screen have it laid out twice. One that fails leaves the phone's own.
  document.fonts.forEach((font) => font.load().catch(() => {}));
  // The app itself retries a failure.
  fetchSignedInScripts().catch(() => {});
}

/** A page's first date input has the browser load its calendar, which takes a fifth of the time that a form does. */
function loadCalendar() {
  const input = Object.assign(document.createElement('input'), { type: 'date' });
  document.body.append(input);
  input.getBoundingClientRect();
  input.remove();
}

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

  return {
    state,
    /** Whether this page's files come from the device. */
    isStored,
    storeRelease,
    fetchSignedInScripts,
    loadCalendar,
    keepLanguage: (language) => state.setState({ language }),
    // Some WebKit browsers have no storage manager.
    keepStorage: () => navigator.storage?.persist(),
  };
}
