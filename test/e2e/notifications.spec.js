import { addDays, indiaDay } from '@pahiya/core/dates';
import { button, expect, field, signIn, test, text } from './fixtures.js';

const today = indiaDay(new Date());

/** Allows notifications, and gives a function that lists those that the page has made since it loaded. */
async function watchNotifications(page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.notified = [];
    window.Notification = class extends Notification {
      constructor(...input) {
        super(...input);
        window.notified.push(this);
      }
    };
  });
  return () => page.evaluate(() => window.notified.map(({ title, body }) => `${title}: ${body}`));
}

test('a distance reminder notifies once when the odometer gets there, and a click opens it', async ({
  page,
  server,
  owner,
}) => {
  const notified = await watchNotifications(page);
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9000 });
  const { id } = await owner.add('reminder', { vehicleId });
  await signIn(page, server, owner, `odometer/${vehicleId}`);
  await field(page, 'Odometer').fill('10000');
  await button(page, 'Save reading').click();
  await expect.poll(notified).toEqual(['Oil change · Swift: Your odometer has reached 10,000 km.']);

  await page.evaluate(() => window.notified[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`${server.url}/app/reminders?id=${id}`);
  await expect(text(page, 'From your notification')).toBeVisible();

  await owner.add('reminder', { vehicleId, type: 'brakePads', dueOdometerKm: 10_400 });
  await page.reload();
  await expect.poll(notified).toEqual(['Brake pads · Swift: Due soon: 400 km left, at 10,400 km.']);
});

test('a date reminder notifies at nine while the app stays open', async ({ page, server, owner }) => {
  const notified = await watchNotifications(page);
  const { id: vehicleId } = await owner.add('vehicle');
  await owner.add('reminder', { vehicleId, type: 'puc', dueDate: addDays(today, 7), dueOdometerKm: null });
  await page.clock.install({ time: `${today}T08:50:00+05:30` });
  await signIn(page, server, owner);
  await expect(text(page, 'PUC expires in 7 days')).toBeVisible();
  expect(await notified()).toEqual([]);
  await page.clock.fastForward('11:00');
  await expect.poll(notified).toEqual([expect.stringMatching(/^PUC · Swift: Expires on /)]);
});
