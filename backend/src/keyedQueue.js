import { tooMany } from './errors.js';

/**
 * Gives `run(key, work)`, which runs at most `atOnce` pieces of work with one key. Up to `maxWaiting` more wait, in
 * order, and any beyond those are refused.
 */
export function createKeyedQueue({ atOnce, maxWaiting = Infinity }) {
  const lines = new Map();
  return async function run(key, work) {
    const line = lines.get(key) ?? { size: 0, waiting: [] };
    if (line.waiting.length >= maxWaiting) throw tooMany('Too many requests at once. Try again in a moment.', 5);
    lines.set(key, line);
    line.size += 1;
    if (line.size > atOnce) await new Promise((resolve) => line.waiting.push(resolve));
    try {
      return await work();
    } finally {
      line.size -= 1;
      line.waiting.shift()?.();
      if (!line.size) lines.delete(key);
    }
  };
}
