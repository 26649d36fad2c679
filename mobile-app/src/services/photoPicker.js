import { PHOTO_SIDES, shrunkTo } from '@pahiya/core/photos/sizes';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { StorageFailure } from '../offline/problems';
import { rethrowNamingFullDisk } from './fullDisk';

const urisOf = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

/** Opens the camera. Gives the picked files, as the library does, or null if the camera may not be used. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync().then(urisOf, rethrowNamingFullDisk) : null;
}

/** Opens the phone's own picker, which needs no permission: the app gets only what is chosen. */
export const choosePhotos = (most) =>
  ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }).then(
    urisOf,
    rethrowNamingFullDisk,
  );

/** What was picked when Android closed the app to free memory. `openedAt` is when the picker was opened, in ms. */
export async function interruptedPicks(openedAt) {
  const pending = await ImagePicker.getPendingResultAsync().then(urisOf, () => []);
  if (pending.length || !openedAt) return pending;
  // The library loses its result if the process dies or it cannot copy the file, but the camera has still written it.
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const isNewPhoto = ({ size, modificationTime }) => size > 0 && modificationTime >= openedAt;
  return folder.exists
    ? folder
        .list()
        .filter(isNewPhoto)
        .map(({ uri }) => uri)
    : [];
}

/** It still says where the photo was taken. Android makes no copy of a file of unknown type, and gives the owner's own. */
function erasePickersCopy(uri) {
  if (uri.startsWith('file:') && new File(uri).exists) new File(uri).delete();
}

const hasJpegEnd = (bytes) => bytes.findLastIndex((byte, index) => byte === 0xd9 && bytes[index - 1] === 0xff) > 0;

/** A picked file as `{ width, height, thumb, display }`: upright JPEGs, whatever its kind and whatever its label. */
export async function shrink(uri, { hasThumb = true } = {}) {
  const bitmaps = [];
  const hold = (bitmap) => (bitmaps.push(bitmap), bitmap);

  async function copyOf(image, side) {
    const context = hold(ImageManipulator.manipulate(image));
    const copy = hold(await context.resize(shrunkTo(image, side)).renderAsync());
    const saved = await copy.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    // On Android, a save that ran out of space still reports success.
    if (!hasJpegEnd(await new File(saved.uri).bytes())) throw new StorageFailure();
    return { copy, ...saved };
  }

  try {
    // Decoded whole, a 50-megapixel photo would take 200 MB, which a cheap phone does not have.
    const decoded = hold(await Image.loadAsync(uri, { maxWidth: PHOTO_SIDES.display, maxHeight: PHOTO_SIDES.display }));
    const upright = hold(await hold(ImageManipulator.manipulate(decoded)).renderAsync());
    const display = await copyOf(upright, PHOTO_SIDES.display);
    const thumb = hasThumb ? await copyOf(display.copy, PHOTO_SIDES.thumb) : null;
    return { width: display.width, height: display.height, thumb: thumb?.uri, display: display.uri };
  } catch (error) {
    return rethrowNamingFullDisk(error);
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
    erasePickersCopy(uri);
  }
}
