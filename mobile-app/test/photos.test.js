import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { keptInFrame, WHOLE, zoomedAt } from '../src/libs/photos/zoom';
import { bytesOf, camera, PICTURE, pictureAt, pictureFile } from './standIns/camera';
import { disk } from './standIns/disk';
import { press, record, renderApp, type } from './support/renderApp';

const drawn = async (id) => (await screen.findByTestId(`photo-${id}`, { includeHiddenElements: true })).props;

test('a refused camera costs only itself, and HEIC from the gallery is kept as a small JPEG', async () => {
  const album = record('album');
  const { stored } = await renderApp({ records: [album], path: `albums/${album.id}` });
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  camera.isAllowed = false;
  await press('Camera');
  await screen.findByText('Allow the camera in Settings, or pick from your gallery.');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await press('Gallery');
  expect(await stored('photo')).toEqual([]);
  camera.chosen = [PICTURE];
  await press('Gallery');
  await screen.findByLabelText('Waiting to upload');
  const [photo] = await stored('photo');
  expect(photo).toMatchObject({ albumId: album.id, width: 1920, height: 1440, isShared: false });
  const [{ uri }] = (await drawn(photo.id)).source;
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(pictureAt(uri)).toEqual({ width: 480, height: 360, format: 'jpeg' });
  expect(new Directory(Paths.cache, 'ImagePicker').list()).toEqual([]);
});

test.each([
  ['to take a photo', 0],
  ['for its small copies', bytesOf(PICTURE).length + 60],
])('with no room %s, storage is blamed and no broken photo is kept', async (_, freeBytes) => {
  const album = record('album');
  const { stored } = await renderApp({ records: [album], path: `albums/${album.id}` });
  camera.chosen = [PICTURE];
  disk.freeBytes = freeBytes;
  await press('Camera');
  await screen.findByText(/storage may be full/);
  expect(await stored('photo')).toEqual([]);
});

test('a build entry from the catalogue keeps its mod, its photo and its expense, all offline', async () => {
  const [car, modId] = [record('vehicle'), randomUUID()];
  const { stored } = await renderApp({ records: [car], path: `build-entry?modId=${modId}&part=Fog%20lamps` });
  camera.chosen = [PICTURE];
  await press('Add photos');
  await press('Camera');
  await screen.findByLabelText('Remove photo 1');
  await type('Cost', '4,500');
  await press('Save entry');
  await screen.findByText('Saved to your build log');

  const [[photo], [expense]] = [await stored('photo'), await stored('expense')];
  expect(expense).toMatchObject({ vehicleId: car.id, category: 'mod', amountInr: 4500 });
  expect(await stored('buildEntry')).toMatchObject([
    { title: 'Fog lamps', part: 'Fog lamps', modId, photoIds: [photo.id], expenseId: expense.id },
  ]);
});

test('a photo that was being taken when the phone closed the app is rescued', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: pictureFile() }] });
  const { stored } = await renderApp();
  await waitFor(async () => expect(await stored('photo')).toMatchObject([{ albumId: null, isShared: false }]));
});

test("other people's photos are asked for with the bearer, kept off the disk, and turned by a swipe", async () => {
  const ids = [randomUUID(), randomUUID()];
  await renderApp({ path: `photos/${ids[0]}?ids=${ids}` });
  expect(await drawn(ids[0])).toMatchObject({
    cachePolicy: 'memory',
    source: [{ uri: `/media/${ids[0]}?size=display`, headers: { Authorization: 'Bearer access' } }],
  });

  const swipe = [0, -10, -200, -400, -400].map((translationX) => ({
    translationX,
    numberOfPointers: 1,
    velocityX: -900,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('drag'), swipe));
  expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
});

test('zooming keeps the touched point still, and the photo within its frame', () => {
  const frame = { width: 400, height: 800 };
  const zoomed = zoomedAt(WHOLE, 2, { x: 300, y: 500 }, frame);
  expect(zoomed).toEqual({ scale: 2, x: -100, y: -100 });
  expect(zoomedAt(zoomed, 0.2, { x: 300, y: 500 }, frame)).toEqual(WHOLE);
  expect(keptInFrame({ scale: 2, x: 900, y: 900 }, frame, { width: 4, height: 3 })).toEqual({ scale: 2, x: 200, y: 0 });
});
