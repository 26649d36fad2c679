import { answer, button, expect, field, signIn, test } from './fixtures.js';

test('neither a reload nor a double tap on Save throws away what was typed', async ({ page, server, owner }) => {
  const { id } = await owner.add('vehicle', { odometerKm: 96_000 });
  await signIn(page, server, owner, `vehicles/${id}`);
  await button(page, 'Edit vehicle').click();
  await field(page, 'Odometer').fill('9600');

  const asked = page.waitForEvent('dialog').then((question) => question.dismiss());
  await Promise.all([asked, page.evaluate(() => location.reload())]);
  await expect(field(page, 'Odometer')).toHaveValue('9600');

  await button(page, 'Save vehicle').dblclick({ delay: 60 });
  await answer(page, 'Yes, make it 9,600 km');
  await expect.poll(async () => (await owner.get(`/vehicles/${id}`)).body.odometerKm).toBe(9600);
});
