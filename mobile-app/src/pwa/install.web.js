/** Holds the browser's install prompt back until the owner asks for it. Safari and Firefox have none. */
export function watchInstall(report) {
  report({ isInTab: matchMedia('(display-mode: browser)').matches });
  window.addEventListener('appinstalled', () => report({ isInTab: false, install: null }));
  window.addEventListener('beforeinstallprompt', (offer) => {
    offer.preventDefault();
    function install() {
      // A prompt can be shown only once.
      report({ install: null });
      return offer.prompt();
    }
    report({ install });
  });
}
