import { answer, backedUp, button, expect, field, signIn, test, text } from './fixtures.js';

test('Acceptance 1: add a vehicle manually', async ({ page, server }) => {
  await signIn(page, server, { email: 'fresh@pahiya.example' });
  await field(page, 'Your name').fill('New Owner');
  await expect(field(page, 'Handle')).toHaveValue(/^new_owner_\d{4}$/);
  await field(page, 'City or town').fill('bangalore');
  await button(page, 'Bengaluru, Karnataka').click();
  await button(page, 'Continue without a vehicle').click();
  await expect(text(page, 'Turn this on to use Pahiya.')).toBeVisible();
  await page.getByRole('switch').click();
  await button(page, 'Continue without a vehicle').click();

  await expect(text(page, 'Add your first vehicle')).toBeVisible();
  await button(page, 'Add vehicle').click();
  await field(page, 'Make').fill('Tata');
  await field(page, 'Odometer').fill('15,65');
  await button(page, 'Save vehicle').click();
  await expect(text(page, 'Please fill this in.')).toBeVisible();
  await expect(text(page, 'A comma is out of place')).toBeVisible();
  await field(page, 'Model').fill('Nexon');
  await field(page, 'Odometer').fill('१,५६५');
  await button(page, 'Save vehicle').click();
  await expect(page.getByTestId('spec-odometer')).toContainText('1,565 km');

  await button(page, 'Back').click();
  await expect(page.getByTestId('vehicle-card')).toHaveText('Tata Nexon');
  await expect(text(page, 'Add your first vehicle')).toHaveCount(0);
  await backedUp(page);
});

test('a lower odometer asks first, and leaving an edited form asks too', async ({ page, server, owner }) => {
  const { id } = await owner.add('vehicle', { odometerKm: 96_000 });
  await signIn(page, server, owner, `vehicles/${id}`);
  await button(page, 'Edit vehicle').click();
  await field(page, 'Odometer').fill('960000');
  await expect(text(page, 'Is 9,60,000 km right?')).toBeVisible();
  await field(page, 'Odometer').fill('9600');
  await page.goBack();
  await answer(page, 'Keep editing');
  await button(page, 'Save vehicle').click();
  await answer(page, 'Yes, make it 9,600 km');
  await expect.poll(async () => (await owner.get(`/vehicles/${id}`)).body.odometerKm).toBe(9600);
});

test('a deleted vehicle comes back with Undo, and the server never hears of it', async ({ page, server, owner }) => {
  const { id } = await owner.add('vehicle');
  await signIn(page, server, owner, `vehicles/${id}`);
  await button(page, 'More').click();
  await answer(page, 'Delete vehicle');
  await expect(text(page, 'Delete Maruti Suzuki Swift?')).toBeVisible();
  await answer(page, 'Delete vehicle');
  await expect(text(page, 'Add your first vehicle')).toBeVisible();
  await text(page, 'Undo').click();
  await expect(page.getByTestId('vehicle-card')).toHaveCount(1);
  await backedUp(page);
  await owner.get(`/vehicles/${id}`).expect(200);
});

test("all five of a vehicle's tabs are in view at 320 px", async ({ server, owner, anotherPhone }) => {
  const page = await anotherPhone({ viewport: { width: 320, height: 640 } });
  await signIn(page, server, owner, `vehicles/${(await owner.add('vehicle')).id}?tab=maintenance`);
  await expect(page.getByRole('tab', { name: 'Albums' })).toBeInViewport({ ratio: 1 });
});
