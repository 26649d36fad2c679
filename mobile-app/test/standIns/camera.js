// The picker, and the phone's decoder and encoder. A picture is a file that holds its size and kind as JSON.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { writeToCache } from './disk';
import { nativeError } from './platform';

const JPEG_END = Buffer.from([0xff, 0xd9]);

export const PICTURE = { width: 4000, height: 3000, format: 'heic' };

/** `chosen` is the pictures that the owner takes or picks next. With none, they close the picker. */
export const camera = { reset: () => Object.assign(camera, { isAllowed: true, chosen: [] }) };

export const bytesOf = (picture) => Buffer.concat([Buffer.from(JSON.stringify(picture)), JPEG_END]);

/** The picker's copy of a picture. */
export const pictureFile = (picture = PICTURE) => writeToCache('ImagePicker', `${randomUUID()}.jpg`, bytesOf(picture));

export const pictureAt = (uri) => JSON.parse(Buffer.from(new File(uri).bytesSync().slice(0, -JPEG_END.length)));

async function pick() {
  const assets = camera.chosen.splice(0).map((picture) => ({ type: 'image', uri: pictureFile(picture) }));
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const expoImagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: camera.isAllowed })),
  launchCameraAsync: jest.fn(async () => {
    if (!camera.isAllowed) throw nativeError('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions');
    return pick();
  }),
  launchImageLibraryAsync: jest.fn(pick),
  getPendingResultAsync: jest.fn(async () => null),
};

const imageOf = ({ width, height }) => ({
  width,
  height,
  release() {},
  // On a full disk this fails as a write of bytes does: silently on Android.
  async saveAsync({ format }) {
    const uri = writeToCache('ImageManipulator', `${randomUUID()}.jpg`, '');
    new File(uri).write(bytesOf({ width, height, format }));
    return { width, height, uri };
  },
});

const contextOf = (size) => ({ resize: contextOf, renderAsync: async () => imageOf(size), release() {} });

ImageManipulator.manipulate = contextOf;

Image.loadAsync = async (uri, { maxWidth, maxHeight }) => {
  const { width, height } = pictureAt(uri);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return imageOf({ width: Math.round(width * scale), height: Math.round(height * scale) });
};
