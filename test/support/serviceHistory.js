import { button } from './browser.js';

/** Presses the history's button, and gives the HTML once the browser has begun to print it. */
export async function printHistory(page, label = 'Print or save as PDF') {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      const watch = ({ target }) => target.contentWindow?.addEventListener('beforeprint', () => resolve(target.srcdoc));
      document.addEventListener('load', watch, true);
    });
  });
  await button(page, label).click();
  return page.evaluate(() => window.printed);
}
