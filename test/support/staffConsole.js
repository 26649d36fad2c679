// What staff do in the console, for the browser tests.
import { answer, button, field } from './browser.js';

export const DESK = { viewport: { width: 1280, height: 800 }, hasTouch: false };

/** Opens the console at a path under /console/ and signs in by email, with the code from the inbox. */
export async function signInToConsole(page, server, { email }, path = '') {
  await page.goto(`${server.url}/console/${path}`);
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.inbox.codeFor(email));
  await button(page, 'Sign in').click();
  await field(page, 'Code').waitFor({ state: 'detached' });
}

/** Answers the dialog that every action opens. */
export async function giveReason(page, action, reason) {
  await field(page, 'Reason').fill(reason);
  await answer(page, action);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Picks a file, `{ name, mimeType, buffer }`, through a button. */
export async function chooseFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles(file);
}

export const chooseCsv = (page, csv) =>
  chooseFile(page, 'Choose CSV', { name: 'import.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
