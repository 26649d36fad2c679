// SCREENSHOTS names a folder in which to keep a picture of each screen.
import { DEMO_OWNER, loadDemo } from '../../dev/demo/index.js';
import { accessibilityFaults, smallTargets } from '../support/accessibility.js';
import { RELEASE_SITES } from '../support/buildSites.js';
import { demoIds } from '../support/demoIds.js';
import { tourOf } from '../support/tour.js';
import { expect, signIn, test } from './fixtures.js';

const SMALL = { viewport: { width: 320, height: 640 } };
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

async function demoOwner({ ctx }) {
  await loadDemo(ctx);
  return [{ email: DEMO_OWNER }, await demoIds(ctx)];
}

/** The first account on a new server, with a vehicle that has no records, or with none. */
const newOwner = (hasVehicle) => async (server) => {
  const owner = await server.signUp();
  const ids = { user: owner.id, vehicle: hasVehicle ? (await owner.add('vehicle')).id : undefined };
  return [owner, new Proxy(ids, { get: (known, kind) => known[kind] ?? NO_SUCH_ID })];
};

const VISITS = {
  'full-light-390': [demoOwner],
  // Tamil runs longest, so it gets the fullest screens.
  'full-dark-tamil-320': [demoOwner, { ...SMALL, colorScheme: 'dark', locale: 'ta-IN' }],
  'one-vehicle-light-hindi-320': [newOwner(true), { ...SMALL, locale: 'hi-IN' }],
  'empty-dark-390': [newOwner(false), { colorScheme: 'dark' }],
};

test.use({ sites: RELEASE_SITES });

/** Runs in the page: words that should never show, and text that runs off the screen where nothing scrolls sideways. */
function layoutFaults() {
  const scrollsSideways = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter(
      (element) =>
        /undefined|NaN|\{\{|^[a-z]+(\.[a-z]\w+)+(?<!\.example)$/.test(element.textContent) ||
        (element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element)),
    )
    .map(({ textContent }) => textContent);
}

/** Runs in the page: words of an Indian script that are too wide for their box, and so break across lines. */
function brokenWords() {
  const texts = [...document.querySelectorAll('[dir=auto]')].flatMap(({ childNodes }) => [...childNodes]);
  return texts.flatMap((node) =>
    [...(node.data ?? '').matchAll(/[\u0900-\u0dff]+/g)].flatMap(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].filter(({ width }) => width).map(({ top }) => top));
      return lines.size > 1 ? `${word} breaks in mid-word` : [];
    }),
  );
}

/** Gives a function that waits until the page has made no request for a moment. */
function watchRequests(page) {
  const open = new Set();
  let changedAt = 0;
  const note = (change) => (request) => (change(request), (changedAt = Date.now()));
  page
    .on(
      'request',
      note((request) => open.add(request)),
    )
    .on(
      'domcontentloaded',
      note(() => open.clear()),
    );
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(
      end,
      note((request) => open.delete(request)),
    );
  return () => {
    changedAt = Date.now();
    return expect.poll(() => !open.size && Date.now() - changedAt > 300, { intervals: [50] }).toBe(true);
  };
}

const faultsOn = async (page) => [
  ...(await accessibilityFaults(page)),
  ...(await smallTargets(page)),
  ...(await page.evaluate(layoutFaults)),
  ...(await page.evaluate(brokenWords)),
];

for (const [visit, [prepare, phone]] of Object.entries(VISITS)) {
  test(`every screen of the production build is accessible and in bounds: ${visit}`, async ({
    server,
    anotherPhone,
  }) => {
    test.setTimeout(900_000);
    const faults = [];
    const [owner, ids] = await prepare(server);
    const page = await anotherPhone({ ...phone, serviceWorkers: 'block' });
    const untilQuiet = watchRequests(page);
    const look = async (name) => {
      await page.getByRole('button').first().waitFor();
      await untilQuiet();
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${visit}/${name.replace(' ', '-')}.png` });
      faults.push(...(await faultsOn(page)).map((fault) => `${name}: ${fault}`));
    };

    await page.goto(`${server.url}/app/`);
    await look('SignIn');
    await signIn(page, server, owner);
    for (const [name, path] of Object.entries(tourOf(ids))) {
      await page.goto(`${server.url}/app/${path}`);
      await look(name);
    }
    await page.close();
    expect(faults).toEqual([]);
  });
}
