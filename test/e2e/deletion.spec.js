import { DAY_MS } from '@pahiya/core/dates';
import { purgeAccounts } from '../../backend/src/services/account/purge.js';
import { answer, backedUp, button, expect, field, signIn, test, text } from './fixtures.js';

const storedKeys = async (context) => {
  const { origins } = await context.storageState({ indexedDB: true });
  const stores = origins.flatMap(({ indexedDB }) => indexedDB).flatMap((database) => database.stores);
  return stores.flatMap(({ records }) => records.map(({ key }) => key)).join();
};

test('deleting in the app clears the phone, and signing in again offers to keep the account', async ({
  page,
  context,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  await expect(page.getByTestId('vehicle-card')).toHaveCount(1);
  expect(await storedKeys(context)).toContain(owner.id);
  await page.goto(`${server.url}/app/settings`);
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await answer(page, 'Cancel');
  await owner.get('/me').expect(200);

  await button(page, 'Delete my account').click();
  await answer(page, 'Yes, delete it');
  await expect(text(page, 'Your account is closed')).toBeVisible();
  await answer(page, 'Done');
  await expect(button(page, 'Send code')).toBeVisible();
  await owner.get('/me').expect(401);
  expect(await storedKeys(context)).not.toContain(owner.id);

  await signIn(page, server, owner, page.url().split('/app/')[1]);
  await expect(text(page, 'This account is set to be deleted')).toBeVisible();
  await button(page, 'Keep my account').click();
  await expect(page.getByTestId('vehicle-card')).toBeVisible();
  await backedUp(page);
});

test('another phone keeps its copy while the deletion can be cancelled, and clears it after the erasure', async ({
  page,
  context,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  await expect(page.getByTestId('vehicle-card')).toHaveCount(1);
  await owner.delete('/me').expect(200);
  await page.reload();
  await expect(text(page, 'Everything you saved is still on this phone')).toBeVisible();
  expect(await storedKeys(context)).toContain(owner.id);

  server.clock.advance(14 * DAY_MS);
  await purgeAccounts(server.ctx);
  await page.reload();
  await expect(text(page, 'This account was deleted')).toBeVisible();
  expect(await storedKeys(context)).not.toContain(owner.id);
});

test('an account can be deleted from the public page, with no app and no script', async ({
  server,
  owner,
  anotherPhone,
}) => {
  const page = await anotherPhone({ javaScriptEnabled: false });
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Email or mobile number').fill(`${owner.email.toUpperCase()} `);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('12');
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('The code has six digits.');
  await owner.get('/me').expect(200);

  await field(page, 'Code').fill(server.inbox.codeFor(owner.email));
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('status')).toContainText('it is now closed');
  await owner.get('/me').expect(401);
});
