import { createStore } from 'zustand/vanilla';
import { watchInstall } from './install.web';
import { watchReleases } from './releases.web';
import { tintBrowser } from './themeColor.web';

/**
 * Makes the page an installable app that opens offline. `state` holds `isInTab` (not running as an installed app),
 * and the functions `install` and `update` while the browser offers one or a new release waits.
 */
export function startWebApp({ preferences }) {
  const state = createStore(() => ({ isInTab: false, install: null, update: null }));
  watchInstall(state.setState);
  watchReleases(state.setState);
  preferences.state.subscribe(({ theme }) => tintBrowser(theme));
  // Some WebKit browsers have no storage manager.
  return { state, keepStorage: () => navigator.storage?.persist() };
}
