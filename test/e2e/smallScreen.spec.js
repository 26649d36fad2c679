import { button, expect, field, signIn, test, text } from './fixtures.js';

test.use({ viewport: { width: 320, height: 640 } });

test('onboarding scrolls to the terms that it needs, and Back from the first form is the Garage', async ({
  page,
  server,
}) => {
  await signIn(page, server, { email: 'small@pahiya.example' });
  await field(page, 'Your name').fill('@ravi');
  await field(page, 'City or town').fill('bangalore');
  await button(page, 'Bengaluru, Karnataka').click();
  await button(page, 'Add my vehicle').click();
  await expect(text(page, 'Turn this on to use Pahiya.')).toBeInViewport();

  await page.getByRole('switch').click();
  await button(page, 'Add my vehicle').click();
  await expect(field(page, 'Make')).toBeVisible();
  await page.goBack();
  await expect(text(page, 'Add your first vehicle')).toBeVisible();
  await expect(button(page, 'Profile and settings')).toHaveText('R');
});

test('the first screen offers each language in its own script, and Tamil finds Chennai', async ({ page, server }) => {
  const downloads = [];
  page.on('request', (request) => downloads.push(...(/words-[a-z]+/.exec(request.url()) ?? [])));
  await page.goto(`${server.url}/app/`);
  await expect(button(page, 'हिन्दी')).toBeInViewport({ ratio: 1 });
  await button(page, 'தமிழ்').click();
  await expect(button(page, 'English')).toBeInViewport({ ratio: 1 });

  await signIn(page, server, { email: 'murugan@pahiya.example' });
  await field(page, 'ஊர்').fill('சென்னை');
  await expect(button(page, 'சென்னை, தமிழ்நாடு')).toBeVisible();
  expect(new Set(downloads)).toEqual(new Set(['words-ta']));
});

test("a title of one long word leaves the header's buttons in view", async ({ page, server, owner }) => {
  const { id } = await owner.add('album', { name: 'W'.repeat(32) });
  await signIn(page, server, owner, `albums/${id}`);
  await expect(button(page, 'More')).toBeInViewport({ ratio: 1 });
});
