import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { button } from './browser.js';

/** A plain picture, as a sharp pipeline to encode. */
export const picture = (width = 400, height = 300, background = 'orange') =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpeg = (...shape) =>
  picture(...shape)
    .jpeg()
    .toBuffer();

/** The supertest request that uploads bytes as a person. */
export const upload = (person, bytes, fields = {}, filename = 'photo.jpg') =>
  person.post('/media').field(fields).attach('file', bytes, { filename, contentType: 'image/jpeg' });

/** A new Photo with its bytes on the server. `fields` may hold `albumId` and `isShared`. */
export const addPhoto = async (person, fields) => (await upload(person, await jpeg(), fields).expect(201)).body;

/** The names of the files in a test server's media folder. */
export const storedFiles = async ({ env }) =>
  (await readdir(env.MEDIA_DIR, { recursive: true })).filter((name) => name.endsWith('.jpg')).sort();

/** In the browser: taps Gallery (or Camera) and chooses files with these contents. */
export async function pickPhotos(page, contents, from = 'Gallery') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, from).click()]);
  await chooser.setFiles(contents.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** In the browser: the photos that are drawn, or the one with this id. */
// While one picture replaces another, a tile holds both, the newer one last.
export const shownPhotos = (page, id = '') =>
  page.locator(`[data-expoimage][data-testid^="photo-${id}"] > :last-child img`).filter({ visible: true });
