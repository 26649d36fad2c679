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

test('the end of Garage scrolls clear of its floating button, however short the page', async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  const card = page.getByTestId('vehicle-card');
  for (const height of [480, 568, 640, 700]) {
    await page.setViewportSize({ width: 320, height });
    await card.evaluate((element) => element.scrollIntoView());
    const last = await card.boundingBox();
    expect(last.y + last.height).toBeLessThan((await button(page, 'Add vehicle').boundingBox()).y);
  }
});

test("Tamil text that starts with a letter of Grantha's font is drawn whole", async ({
  page,
  context,
  server,
  owner,
}) => {
  const { id } = await owner.add('album', { name: 'வேளாங்கண்ணி' });
  await signIn(page, server, owner, `albums/${id}`);
  await page.getByRole('heading', { name: 'வேளாங்கண்ணி' }).evaluate((title) => (title.id = 'tamil'));

  const browser = await context.newCDPSession(page);
  const { root } = await browser.send('DOM.getDocument');
  await browser.send('CSS.enable');
  const title = await browser.send('DOM.querySelector', { nodeId: root.nodeId, selector: '#tamil' });
  const { fonts } = await browser.send('CSS.getPlatformFontsForNode', title);
  // A letter that no font could draw is counted under the app's own, which has no Tamil.
  expect(fonts).toMatchObject([{ isCustomFont: false }]);
});
