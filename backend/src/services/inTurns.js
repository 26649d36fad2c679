import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE = 2000;

/** A long list in slices, with a turn for other requests between them. */
export async function* inTurns(items) {
  for (let start = 0; start < items.length; start += SLICE) {
    if (start) await nextTurn();
    yield items.slice(start, start + SLICE);
  }
}
