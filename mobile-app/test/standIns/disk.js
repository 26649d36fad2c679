// What expo-file-system's own mock leaves out: a disk that fills, and the ways in which the platforms differ.
import { Buffer, isUtf8 } from 'node:buffer';
import { File, Paths } from 'expo-file-system';
import { IS_ANDROID, nativeError } from './platform';

const SYSTEM_RESERVE_BYTES = IS_ANDROID ? 128 * 2 ** 20 : 0;

export const disk = { freeBytes: Infinity };

const noSpaceError = () =>
  nativeError(
    'ERR_UNEXPECTED',
    IS_ANDROID ? 'java.io.IOException: write failed: ENOSPC (No space left on device)' : 'फ़ाइल सहेजी नहीं जा सकी।',
  );

const { write } = File.prototype;

// A write is not atomic: it empties the file, and leaves in it what fits.
File.prototype.write = function (content) {
  const bytes = Buffer.from(content);
  const fitting = bytes.subarray(0, disk.freeBytes);
  write.call(this, fitting);
  disk.freeBytes -= fitting.length;
  const isShortWrite = IS_ANDROID && typeof content !== 'string' && fitting.length > 0;
  if (fitting.length < bytes.length && !isShortWrite) throw noSpaceError();
};

// Android keeps a byte order mark and replaces what is not UTF-8. iOS drops the one and refuses the other.
File.prototype.textSync = function () {
  const bytes = Buffer.from(this.bytesSync());
  if (IS_ANDROID) return bytes.toString();
  if (!isUtf8(bytes)) throw nativeError('ERR_UNEXPECTED', "The text encoding of the contents couldn't be determined.");
  return bytes.toString().replace(/^\uFEFF/, '');
};

Object.defineProperty(File.prototype, 'contentUri', {
  get() {
    return IS_ANDROID ? this.uri.replace('file://', 'content://app.pahiya.FileSystemFileProvider') : undefined;
  },
});

Object.defineProperty(Paths, 'availableDiskSpace', { get: () => disk.freeBytes + SYSTEM_RESERVE_BYTES });

/** Writes a file to a folder of the cache, as a native module does with what it makes or copies, and gives its URI. */
export function writeToCache(folder, name, content) {
  if (Buffer.byteLength(content) > disk.freeBytes) throw noSpaceError();
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}
