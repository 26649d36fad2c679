/** Makes the browser's bars and the page behind the app follow the theme preference. index.html holds the colours. */
export function tintBrowser(theme) {
  document.documentElement.dataset.theme = theme;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
    const { scheme } = meta.dataset;
    meta.media = { device: `(prefers-color-scheme: ${scheme})`, [scheme]: 'all' }[theme] ?? 'not all';
  }
}
