import { readFile } from 'node:fs/promises';
import { addDays, indiaDay } from '@pahiya/core/dates';
import { RELEASE_SITES } from '../support/buildSites.js';
import { launchOptions, PHONE } from '../support/chromium.js';
import { POLICY } from '../support/papers.js';
import { jpeg, pickPhotos } from '../support/photos.js';
import { addVehicle, answer, button, expect, field, readyForOffline, signIn, tab, test, text } from './fixtures.js';

test.use({ sites: RELEASE_SITES });

async function downloaded(page, tap) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
  return readFile(await download.path());
}

const countStoredFiles = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return resultOf((await resultOf(indexedDB.open('pahiya-photos'))).transaction('kept').objectStore('kept').count());
  });

test('copies added in one browser open in a second that never viewed them, offline and restarted', async ({
  page,
  playwright,
  server,
  owner,
  watchErrors,
}, testInfo) => {
  await owner.add('vehicle', { plate: 'MH12AB1234' });
  await signIn(page, server, owner, 'papers');
  await button(page, /^Registration/).click();
  await button(page, 'Save, then add a copy').click();
  await pickPhotos(page, [await jpeg(900, 600)]);
  await expect(text(page, 'On this phone, and backed up')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Insurance/).click();
  await field(page, 'Helpline').fill('1800 000 0000');
  await button(page, 'Save, then add a copy').click();
  await pickPhotos(page, [POLICY.subarray(0, 300)], 'PDF');
  await expect(text(page, /cut short/)).toBeVisible();
  await pickPhotos(page, [POLICY], 'PDF');
  await expect(text(page, 'On this phone, and backed up')).toBeVisible();
  expect((await owner.get('/photos')).body.items).toEqual([]);

  async function launchSecond(offline) {
    const options = { ...launchOptions, ...PHONE, offline };
    return watchErrors(
      await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), options),
    ).newPage();
  }
  let second = await launchSecond(false);
  await signIn(second, server, owner);
  await readyForOffline(second);
  await expect.poll(() => countStoredFiles(second)).toBe(2);
  await second.context().close();

  second = await launchSecond(true);
  await second.goto(`${server.url}/app/`);
  await button(second, 'Papers').click();
  await expect(text(second, 'All 2 copies are on this phone')).toBeVisible();
  await expect(button(second, 'Call your insurer 1800 000 0000')).toBeVisible();
  await button(second, 'Show papers').click();
  await expect(second.getByRole('img', { name: 'Registration' })).toHaveJSProperty('naturalWidth', 900);
  await tab(second, 'Insurance').click();
  expect(await downloaded(second, () => button(second, 'Open PDF').click())).toEqual(POLICY);

  await second.context().setOffline(false);
  await second.goto(`${server.url}/app/settings`);
  await button(second, 'Sign out').click();
  await expect(button(second, 'Send code')).toBeVisible();
  expect(await countStoredFiles(second)).toBe(0);
  await second.context().close();
});

test("a new vehicle's three questions set its reminders, which go to a calendar or by email", async ({
  page,
  server,
  owner,
}) => {
  const today = indiaDay(new Date());
  const expiry = addDays(today, 40);
  await signIn(page, server, owner);
  await addVehicle(page, 'Honda', 'Activa 6G');
  await field(page, 'Valid until').fill(expiry);
  await button(page, 'Remind me').click();
  await expect(text(page, 'When does the PUC end?')).toBeVisible();
  await button(page, 'Skip').click();
  await field(page, 'Date').fill(addDays(today, -30));
  await field(page, 'Odometer then').fill('4,000');
  await button(page, 'Remind me').click();
  await expect(page.getByTestId('first-question')).toHaveCount(0);
  await expect
    .poll(async () => (await owner.get('/reminders')).body.items)
    .toMatchObject([
      { type: 'generalService', everyMonths: 6, dueOdometerKm: 10_000 },
      { type: 'insurance', dueDate: expiry },
    ]);

  await page.goto(`${server.url}/app/reminders`);
  await button(page, /^Insurance/).click();
  const event = String(await downloaded(page, () => answer(page, 'Add to calendar')));
  expect(event).toContain(`DTSTART;VALUE=DATE:${expiry.replaceAll('-', '')}\r\n`);
  expect(event).toContain('SUMMARY:Expires: Insurance · Activa 6G\r\n');
  expect(event).toContain('TRIGGER:-P6DT15H\r\n');
  await page.getByRole('switch', { name: 'Reminders by email' }).click();
  await expect.poll(async () => (await owner.get('/me')).body.emailReminders).toBe(true);
});
