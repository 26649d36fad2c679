import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** Reads a CSV of 'mods' or 'prices' on a thread of its own. A long one takes seconds, and other requests must go on. */
export async function readInWorker(kind, csv, options) {
  const worker = new Worker(new URL('./sheetWorker.js', import.meta.url), { workerData: { kind, csv, options } });
  const [sheet] = await once(worker, 'message');
  return sheet;
}
