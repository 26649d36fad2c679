import { offThread } from '../offThread.js';

/** Reads a CSV of 'mods' or 'prices' on another thread. A long one takes seconds, and other requests must go on. */
export const readInWorker = (kind, csv, options) =>
  offThread(new URL('./sheetWorker.js', import.meta.url), 'default', { kind, csv, options }, 'staff');
