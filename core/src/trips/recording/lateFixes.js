// Android hands over each batch of fixes as a job of its own, and jobs can run out of order.
import { MINUTE_MS } from '../../dates/index.js';

/** A time that is further out than this is a wrong clock, which the meter deals with. */
const LATEST_MS = 10 * MINUTE_MS;

/** Whether a fix belongs before one that arrived ahead of it. */
export const isLate = (fix, ahead) =>
  ahead?.segment === fix.segment && fix.ts < ahead.ts && ahead.ts - fix.ts <= LATEST_MS;

/** Points as they arrived, with each late one moved back to its place. */
export function inDrivenOrder(points) {
  const ordered = [];
  for (const point of points) {
    let index = ordered.length;
    while (isLate(point, ordered[index - 1])) index -= 1;
    ordered.splice(index, 0, point);
  }
  return ordered;
}
