import { Paths } from 'expo-file-system';
import { StorageFailure } from '../offline/problems';

const NEARLY_FULL_BYTES = 50 * 2 ** 20;

/**
 * Whether a native module failed for want of space, for which none has a code. Android names it in the message, and
 * counts the system's reserve as free. iOS counts truly, and words its message in the phone's language.
 */
export const isDiskFull = (error) => /ENOSPC/.test(error.message) || Paths.availableDiskSpace < NEARLY_FULL_BYTES;

/** Rethrows a native module's error, as a StorageFailure if the disk is full. */
export function rethrowNamingFullDisk(error) {
  throw isDiskFull(error) ? new StorageFailure(error) : error;
}
