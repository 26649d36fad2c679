import { PHOTO_SIDES, shrunkTo } from '@pahiya/core/photos/sizes';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const urisOf = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

/** Opens the camera. Gives the picked files, as the library does, or null if the camera may not be used. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? urisOf(await ImagePicker.launchCameraAsync()) : null;
}

/** Opens the phone's own picker, which needs no permission: the app gets only what is chosen. */
export const choosePhotos = async (most) =>
  urisOf(await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }));

/** What was picked when Android closed the app to free memory. `openedAt` is when the picker was opened, in ms. */
export async function interruptedPicks(openedAt) {
  const pending = urisOf(await ImagePicker.getPendingResultAsync());
  if (pending.length || !openedAt) return pending;
  // The library forgets its result when the whole process dies, but the camera has still written the file.
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const isNewPhoto = ({ size, modificationTime }) => size > 0 && modificationTime >= openedAt;
  return folder.exists
    ? folder
        .list()
        .filter(isNewPhoto)
        .map(({ uri }) => uri)
    : [];
}

/** A picked file as `{ width, height, thumb, display }`: upright JPEGs, whatever its kind and whatever its label. */
export async function shrink(uri, { hasThumb = true } = {}) {
  const bitmaps = [];
  const hold = (bitmap) => (bitmaps.push(bitmap), bitmap);

  async function copyOf(image, side) {
    const context = hold(ImageManipulator.manipulate(image));
    const copy = hold(await context.resize(shrunkTo(image, side)).renderAsync());
    return { copy, ...(await copy.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })) };
  }

  try {
    // Decoded whole, a 50-megapixel photo would take 200 MB, which a cheap phone does not have.
    const decoded = hold(await Image.loadAsync(uri, { maxWidth: PHOTO_SIDES.display, maxHeight: PHOTO_SIDES.display }));
    const upright = hold(await hold(ImageManipulator.manipulate(decoded)).renderAsync());
    const display = await copyOf(upright, PHOTO_SIDES.display);
    const thumb = hasThumb ? await copyOf(display.copy, PHOTO_SIDES.thumb) : null;
    return { width: display.width, height: display.height, thumb: thumb?.uri, display: display.uri };
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
    // This is the picker's own copy in the app's cache, and it still says where the photo was taken.
    new File(uri).delete();
  }
}
