import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

async function pick(page, setting, choice) {
  await button(page, setting).click();
  await answer(page, choice);
}

test('units, theme and language take effect at once and outlast a reload', async ({ page, server, owner }) => {
  const { id } = await owner.add('vehicle', { odometerKm: 16_093 });
  await signIn(page, server, owner, 'settings');
  await pick(page, /^Units/, 'Miles');
  await pick(page, /^Theme/, 'Dark');
  await pick(page, /^Language/, 'हिन्दी');
  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toHaveCSS('color', 'rgb(246, 244, 239)');
  await pick(page, /^भाषा/, 'English');
  await expect(button(page, 'Language English')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Theme Dark')).toBeVisible();
  await page.goto(`${server.url}/app/vehicles/${id}`);
  await expect(page.getByTestId('spec-odometer')).toContainText('10,000 mi');
});

test("a number is added with its code, unless it is another account's", async ({ page, server, owner }) => {
  await server.signUp({ phone: '+919800000001' });
  await signIn(page, server, owner, 'settings');
  await button(page, /^Add a mobile number/).click();
  async function enter(number) {
    await field(page, 'Mobile number').fill(number);
    await button(page, 'Send code').click();
    await field(page, 'Code').waitFor();
    await field(page, 'Code').fill(server.inbox.codeFor(`+91${number}`));
  }
  await enter('9800000001');
  await expect(text(page, 'This belongs to another Pahiya account')).toBeVisible();
  await button(page, 'Change number').click();
  await enter('9800000002');
  await expect(button(page, /^Mobile number/)).toContainText('+91 98000 00002');
  expect(server.inbox.messages.at(-1).to).toBe(owner.email);
});

test('the notifications switch is on only while the browser allows them', async ({ page, context, server, owner }) => {
  await context.grantPermissions([]);
  await signIn(page, server, owner, 'settings');
  const toggle = page.getByRole('switch', { name: 'Notifications' });
  await expect(toggle).toContainText("Allow them in your browser's site settings");
  await expect(toggle).not.toBeChecked();

  await context.grantPermissions(['notifications']);
  await toggle.click();
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
});

test('a new city brings its state, and is kept in the form while offline', async ({ page, context, server, owner }) => {
  await signIn(page, server, owner, 'settings');
  await button(page, 'Your city Pune, Maharashtra').click();
  await field(page, 'City or town').fill('bangalore');
  await button(page, 'Bengaluru, Karnataka').click();
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(text(page, "You're offline.")).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, 'Your city Bengaluru, Karnataka')).toBeVisible();
  expect((await owner.get('/me')).body).toMatchObject({ city: 'Bengaluru', state: 'Karnataka' });
});

test('signing out here leaves other phones alone; signing out everywhere does not', async ({ page, server, owner }) => {
  await signIn(page, server, owner, 'settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await owner.get('/me').expect(200);

  await signIn(page, server, owner, 'settings');
  await pick(page, /^Sign out everywhere/, 'Sign out everywhere');
  await expect(button(page, 'Send code')).toBeVisible();
  await owner.get('/me').expect(401);
});

test('the privacy notice and the terms open before sign-in, offline, and as public pages', async ({
  page,
  context,
  server,
}) => {
  await page.goto(`${server.url}/app/`);
  await button(page, 'Privacy notice').click();
  await expect(page.getByRole('dialog')).toContainText(/never sold.*Pahiya development server.*grievance@pahiya/s);
  await answer(page, 'Done');
  await context.setOffline(true);
  await button(page, 'Terms of use').click();
  await expect(text(page, 'You must be 18 or over.')).toBeVisible();

  await context.setOffline(false);
  await page.goto(`${server.url}/privacy`);
  await expect(text(page, 'Your data is never sold.')).toBeVisible();
  await page.getByRole('link', { name: 'हिन्दी' }).click();
  await expect(text(page, 'आपका डेटा कभी बेचा नहीं जाता।')).toBeVisible();
});

test('each link opens its screen, and Back returns to Settings', async ({ page, server, owner }) => {
  const paths = {
    'Test Owner': 'edit-profile',
    Premium: 'premium',
    Backup: 'sync',
    Albums: 'albums',
    Import: 'import',
    Export: 'export',
    'Blocked people': 'blocked-people',
    'Terms of use': 'terms',
  };
  await signIn(page, server, owner, 'settings');
  for (const [label, path] of Object.entries(paths)) {
    await button(page, new RegExp(`^${label}`)).click();
    await expect(page).toHaveURL(`${server.url}/app/${path}`);
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  }
});
