import { DAY_MS } from '@pahiya/core/dates';
import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

const BUY = /^Get Premium for/;
const isPremium = async (person) => (await person.get('/me')).body.isPremium;

async function reachVehicleLimit({ page, server, owner }) {
  await owner.add('vehicle');
  await owner.add('vehicle', { model: 'Alto' });
  await signIn(page, server, owner);
  await expect(page.getByTestId('vehicle-card')).toHaveCount(2);
  await button(page, 'Add vehicle').click();
}

test('Acceptance 8: free vehicle limit', async ({ page, server, owner }) => {
  await reachVehicleLimit({ page, server, owner });
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
  await expect(text(page, 'The free plan holds 2 vehicles')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Photos 200 5,000' })).toBeVisible();
});

test('a cancelled and a failed payment grant nothing; a paid one goes on to the vehicle form', async ({
  page,
  server,
  owner,
}) => {
  await reachVehicleLimit({ page, server, owner });
  await button(page, 'Get Premium for ₹499').click();
  await answer(page, 'Cancel');
  await expect(text(page, "You weren't charged.")).toBeVisible();
  await button(page, BUY).click();
  await answer(page, 'Fail the payment');
  await expect(text(page, "The payment didn't go through.")).toBeVisible();
  expect(await isPremium(owner)).toBe(false);

  await page.getByRole('radio', { name: '1 month' }).click();
  await button(page, 'Get Premium for ₹59').click();
  await answer(page, 'Pay');
  await field(page, 'Make').fill('Tata');
  await field(page, 'Model').fill('Nexon');
  await button(page, 'Save vehicle').click();
  await expect.poll(async () => (await owner.get('/vehicles')).body.items.length).toBe(3);
  await button(page, 'Back').click();
  await expect(text(page, 'Your garage')).toBeVisible();
});

test('a purchase whose confirmation is cut off finishes by itself after a relaunch', async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, server, owner, 'premium');
  await page.route('**/me/purchases', (route) => route.abort());
  await button(page, BUY).click();
  await answer(page, 'Pay');
  await expect(text(page, "so don't pay again")).toBeVisible();
  await expect(button(page, BUY)).toHaveCount(0);
  await page.reload();
  await button(page, BUY).click();
  await expect(text(page, "so don't pay again")).toBeVisible();
  expect(await isPremium(owner)).toBe(false);

  await page.goto('about:blank');
  await page.unroute('**/me/purchases');
  await page.goto(`${server.url}/app/`);
  await expect(text(page, 'Premium is on.')).toBeVisible();
  expect(await isPremium(owner)).toBe(true);
});

test('a payment that the bank confirms late turns Premium on at the next sync', async ({
  page,
  context,
  server,
  owner,
}) => {
  await signIn(page, server, owner, 'premium');
  await button(page, BUY).click();
  await context.setOffline(true);
  await answer(page, /^Pay slowly/);
  await expect(text(page, 'Your payment is on its way.')).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, 'You have Premium')).toBeVisible();
});

test("a second account on the same phone cannot restore the first one's purchase", async ({ page, server, owner }) => {
  await signIn(page, server, owner, 'premium');
  await button(page, 'Restore a purchase').click();
  await expect(text(page, 'no running purchase')).toBeVisible();
  await button(page, BUY).click();
  await answer(page, 'Pay');
  await expect(text(page, /^Yours until \d+ \w+ \d{4}$/)).toBeVisible();
  await page.goto(`${server.url}/app/settings`);
  await button(page, 'Sign out').click();
  await button(page, 'Send code').waitFor();

  const brother = await server.signUp();
  await signIn(page, server, brother, 'premium');
  await button(page, 'Restore a purchase').click();
  await expect(text(page, 'belongs to another Pahiya account')).toBeVisible();
  expect(await isPremium(brother)).toBe(false);
});

test('when premium lapses, every vehicle stays and can be edited; only adding is limited', async ({ page, server }) => {
  const owner = await server.signUp({ isPremium: true });
  const [third] = await Promise.all(['Alto', 'Dzire', 'Swift'].map((model) => owner.add('vehicle', { model })));
  await server.ctx.db.user.update({ where: { id: owner.id }, data: { premiumUntil: new Date(Date.now() - DAY_MS) } });

  await signIn(page, server, owner, `vehicles/${third.id}`);
  await button(page, 'Edit vehicle').click();
  await field(page, 'Variant').fill('LXi');
  await button(page, 'Save vehicle').click();
  await expect.poll(async () => (await owner.get(`/vehicles/${third.id}`)).body.variant).toBe('LXi');
  await button(page, 'Back').click();
  await expect(page.getByTestId('vehicle-card')).toHaveCount(3);
  await button(page, 'Add vehicle').click();
  await expect(text(page, 'The free plan holds 2 vehicles')).toBeVisible();
});

test('premium that staff have just granted is noticed, and leads back to Export', async ({ page, server, owner }) => {
  const isRead = page.waitForResponse('**/me');
  await signIn(page, server, owner, 'export');
  await isRead;
  await button(page, /Premium/).click();
  await expect(text(page, 'Export comes with Premium')).toBeVisible();
  await button(page, 'Back').click();

  await server.ctx.db.user.update({ where: { id: owner.id }, data: { isPremium: true } });
  await button(page, /Premium/).click();
  await expect(button(page, /Premium/)).toHaveCount(0);
  await expect(page).toHaveURL(/\/app\/export$/);
  await button(page, 'Back').click();
  await expect(text(page, 'Add your first vehicle')).toBeVisible();
});
