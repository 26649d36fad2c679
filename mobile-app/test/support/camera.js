import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

/** A file in the app's cache that stands for a picture: it holds the picture's size and kind, as JSON. */
export function pictureFile(picture = { width: 4000, height: 3000, format: 'heic' }) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(JSON.stringify(picture));
  return file.uri;
}

export const pictureAt = (uri) => JSON.parse(new File(uri).textSync());

const imageOf = ({ width, height }) => ({
  width,
  height,
  release() {},
  saveAsync: async ({ format }) => ({ width, height, uri: pictureFile({ width, height, format }) }),
});

const contextOf = (size) => ({ resize: contextOf, renderAsync: async () => imageOf(size), release() {} });

/** Stands in for the phone's decoder and encoder, which work on the files above. */
export function standInForCodecs() {
  jest.spyOn(Image, 'loadAsync').mockImplementation(async (uri) => imageOf(pictureAt(uri)));
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation(contextOf);
}
