import { readFile } from 'node:fs/promises';
import { readGpx } from '@pahiya/core/gpx';
import { measureTrack } from '@pahiya/core/trips';
import { nearestKm } from '../support/community.js';
import { gpxFile } from '../support/gpx.js';
import { ALIBAG, LONAVALA, MAHAD, PUNE, roadBetween, SATARA } from '../support/roads.js';
import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

const onShow = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const listed = async (owner, path) => (await owner.get(path)).body.items;

async function chooseFile(page, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a GPX file').click()]);
  await chooser.setFiles({ name: 'day.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return file;
}

async function recordDay(page, from, to) {
  const points = roadBetween(from, to, 0);
  await page.evaluate((simulatedDrive) => void Object.assign(globalThis, { simulatedDrive }), {
    points,
    seconds: 0.25,
  });
  await button(page, /^(Start|Continue) day/).click();
  await field(page, 'Fuel price').fill('100');
  await button(page, 'Start trip').click();
  await answer(page, 'Simulated drive');
  await expect(onShow(page, 'trip-distance')).toContainText(/\d\d\.\d km/);
  await button(page, 'Stop').click();
  await answer(page, 'End trip');
  await button(page, 'Done').click();
}

test('a tour made offline shows on a second phone, and its story hides every night', async ({
  page,
  context,
  server,
  owner,
  anotherPhone,
}) => {
  test.slow();
  const nights = [PUNE, LONAVALA, ALIBAG, MAHAD, SATARA];
  await owner.add('vehicle', {
    type: 'bike',
    make: 'Royal Enfield',
    model: 'Classic 350',
    mileageKmpl: 35,
    odometerKm: 9000,
  });
  await signIn(page, server, owner, 'trips');
  await button(page, 'Tours and GPX').click();
  await answer(page, /^New tour/);
  // The development site has no service worker, so only its scripts stay within reach.
  const isApi = ({ pathname }) => !pathname.startsWith('/app/');
  await context.route(isApi, (route) => route.abort());
  await field(page, 'Name').fill('Konkan loop');
  await button(page, 'Save tour').click();
  for (const day of [0, 1, 2]) await recordDay(page, nights[day], nights[day + 1]);

  await button(page, 'Import GPX').click();
  const lastDay = roadBetween(MAHAD, SATARA, 0).map(({ lat, lng }) => ({ lat, lng }));
  await chooseFile(page, gpxFile([lastDay], '<wpt lat="17.885" lon="73.705"><name>Ghat top</name></wpt>'));
  await choice(page, 'No, leave it off').click();
  await button(page, 'Save trip').click();
  await button(page, 'Done').click();

  await button(page, /Pune to Lonavala/).click();
  await button(page, 'Add a place').click();
  await page.getByRole('slider', { name: 'Where it is along the route' }).waitFor();
  await choice(page, 'Hotel').click();
  await field(page, 'Name').fill('Hill lodge');
  await field(page, 'Bill, if you paid here').fill('2,200');
  await button(page, 'Save place').click();
  await button(page, 'Food: add to this trip').click();
  await field(page, 'Amount').fill('450');
  await button(page, 'Save bill').click();
  await button(page, /^Konkan loop/).click();
  await button(page, 'Share').click();
  await expect(onShow(page, 'share-card')).toContainText(/Konkan loop.*26\d km.*1 place.*Pahiya/);
  expect((await download(page, 'Send this card')).suggestedFilename()).toBe('pahiya-trip-story.png');
  expect(await listed(owner, '/tours')).toEqual([]);

  await context.unroute(isApi);
  await button(page, 'Share as story').click();
  await expect(page.getByRole('checkbox', { name: 'Hill lodge' })).not.toBeChecked();
  await button(page, 'Post').click();
  await expect.poll(() => listed(owner, '/posts')).toHaveLength(1);
  // The recorded days are 53.9, 57.0 and 84.9 km, and the imported one 75.3.
  expect(await listed(owner, '/vehicles')).toMatchObject([{ odometerKm: 9196 }]);
  expect(await listed(owner, '/expenses')).toEqual([]);

  const other = await anotherPhone();
  await signIn(other, server, owner, 'trips');
  await onShow(other, 'tour-card').click();
  await expect(onShow(other, 'tour-total')).toContainText('271 km₹2,650 spent: stay ₹2,200, food ₹450');
  await expect(onShow(other, 'tour-day')).toHaveText([
    /Pune to Lonavala.*₹2,650/,
    /Lonavala to Alibag/,
    /Alibag to Mahad/,
    /Mahad to Satara/,
  ]);
  await expect(text(other, 'Hill lodge')).toBeVisible();

  const [{ id }] = await listed(owner, '/posts');
  const { story } = (await (await server.signUp()).get(`/posts/${id}`)).body;
  expect(story.places).toMatchObject([{ name: 'Ghat top' }]);
  expect(story.distanceKm).toBeGreaterThan(255);
  for (const night of nights) expect(nearestKm(story, night)).toBeGreaterThan(0.5);
});

test('a GPX file comes in once, is trimmed with the odometer, and goes out trimmed', async ({ page, server }) => {
  const owner = await server.signUp({ isPremium: true });
  await owner.add('vehicle', { odometerKm: 9000, odometerAt: '2026-01-01T00:00:00Z' });
  const file = gpxFile([roadBetween(PUNE, LONAVALA, '2026-03-01T03:00:00Z')]);
  await signIn(page, server, owner, 'import-trip');
  await chooseFile(page, '<kml/>');
  await expect(text(page, "That isn't a GPX file")).toBeVisible();
  await chooseFile(page, file);
  await choice(page, 'Yes, count it').click();
  await button(page, 'Save trip').click();
  await button(page, 'Call it Pune to Lonavala').click();
  await button(page, 'Done').click();
  await expect.poll(() => listed(owner, '/vehicles')).toMatchObject([{ odometerKm: 9054 }]);

  await button(page, 'Tours and GPX').click();
  await answer(page, /^Import GPX/);
  await chooseFile(page, file);
  await button(page, 'Open that trip').click();
  await button(page, /^Trim the ends/).click();
  await page.getByRole('slider', { name: 'End' }).fill('0.5');
  await button(page, 'Save trip').click();
  await answer(page, 'Yes, make it 9,027 km');
  const sent = await readGpx(await readFile(await (await download(page, /^Send as GPX/)).path(), 'utf8'));
  expect(sent.name).toBe('Pune to Lonavala');
  expect(measureTrack(sent.lines[0]).distanceKm).toBeCloseTo(27, 0);
  expect(await listed(owner, '/trips')).toHaveLength(1);
});
