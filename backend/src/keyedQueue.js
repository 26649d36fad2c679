/** Gives `run(key, work)`, which runs at most `atOnce` pieces of work with one key. The rest wait, in order. */
export function createKeyedQueue({ atOnce }) {
  const lines = new Map();
  return async function run(key, work) {
    const line = lines.get(key) ?? { size: 0, waiting: [] };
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
