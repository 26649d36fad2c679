import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

const FILL_MANUALLY = "Couldn't fetch details, fill manually";

test.beforeEach(async ({ page, server, owner }) => {
  await signIn(page, server, owner, 'vehicle-form');
  await field(page, 'Number plate').fill('mh-12 ab 1234');
});

test.afterEach(({ server }) => void Object.assign(server.lookup, { answer: 'car', wait: null }));

test('Acceptance 2: plate lookup with a typed field', async ({ page, owner }) => {
  await field(page, 'Model').fill('Swift Sport');
  await button(page, 'Look up').click();
  await expect(field(page, 'Make')).toHaveValue('Maruti Suzuki');
  await expect(field(page, 'Variant')).toHaveValue('VXi');
  await expect(field(page, 'Year')).toHaveValue('2019');
  await expect(field(page, 'Model')).toHaveValue('Swift Sport');
  await expect(page.getByRole('switch', { name: 'Remind me before the papers expire' })).toBeChecked();

  await button(page, 'Save vehicle').click();
  const saved = async (path) => (await owner.get(path)).body.items;
  await expect
    .poll(() => saved('/vehicles'))
    .toMatchObject([{ plate: 'MH12AB1234', model: 'Swift Sport', year: 2019 }]);
  expect((await saved('/reminders')).map(({ type }) => type).sort()).toEqual(['insurance', 'puc']);
});

test('what is typed while a lookup is on its way stays, and a second lookup replaces only what the first filled', async ({
  page,
  server,
}) => {
  let release;
  server.lookup.wait = new Promise((resolve) => (release = resolve));
  await button(page, 'Look up').click();
  await field(page, 'Model').fill('Typed meanwhile');
  release();
  await expect(field(page, 'Make')).toHaveValue('Maruti Suzuki');

  server.lookup.answer = 'auto';
  await field(page, 'Number plate').fill('MH12QR0456');
  await button(page, 'Look up').click();
  await expect(field(page, 'Make')).toHaveValue('Bajaj');
  await expect(page.getByRole('radio', { name: 'Auto' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'CNG' })).toBeChecked();
  await expect(field(page, 'Model')).toHaveValue('Typed meanwhile');
});

test('Acceptance 3: lookup service down', async ({ page, server, context }) => {
  server.lookup.answer = 'down';
  await button(page, 'Look up').click();
  await expect(text(page, FILL_MANUALLY)).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Look up').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(text(page, FILL_MANUALLY)).toBeVisible();

  await field(page, 'Model').fill('activ');
  await button(page, 'Honda Activa').click();
  await expect(page.getByRole('radio', { name: 'Bike' })).toBeChecked();
  await button(page, 'Save vehicle').click();
  await expect(page.getByRole('heading', { name: 'Honda Activa' })).toBeVisible();
});

test('a plate outside the format is explained or mended, and an unknown state asks before a lookup is spent', async ({
  page,
}) => {
  await field(page, 'Number plate').fill('KA 01 AB 171');
  await button(page, 'Look up').click();
  await expect(text(page, 'You can also leave it empty.')).toBeVisible();
  await button(page, 'Use KA 01 AB 0171').click();
  await expect(field(page, 'Number plate')).toHaveValue('KA 01 AB 0171');

  await field(page, 'Number plate').fill('ZZ 01 AB 1234');
  await button(page, 'Look up').click();
  await expect(text(page, "ZZ isn't a state code we know")).toBeVisible();
  await answer(page, 'Look up anyway');
  await expect(text(page, 'Found it')).toBeVisible();
});

test("DL01 and DL1 are one plate, and a corrected plate's differing details are offered", async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle', { plate: 'DL01CA1234' });
  const { id } = await owner.add('vehicle', { make: 'Maruti', model: 'Alto', year: 2015 });
  page.on('dialog', (leaving) => leaving.accept());
  await page.goto(`${server.url}/app/vehicle-form?id=${id}`);
  await field(page, 'Number plate').fill('DL1CA1234');
  await button(page, 'Save vehicle').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Maruti Suzuki Swift' })).toBeVisible();

  await field(page, 'Number plate').fill('MH2AB1234');
  await button(page, 'Look up').click();
  await expect(text(page, 'The register says: Swift · 2019.')).toBeVisible();
  await button(page, "Use the register's details").click();
  await button(page, 'Save vehicle').click();
  await expect
    .poll(async () => (await owner.get(`/vehicles/${id}`)).body)
    .toMatchObject({ plate: 'MH2AB1234', model: 'Swift', year: 2019 });
});
