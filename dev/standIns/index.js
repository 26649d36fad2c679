import { loadFolder } from '../../backend/src/loadFolder.js';

const FACTORIES = await loadFolder(new URL('./', import.meta.url));

/**
 * The server's stand-ins, shared by `npm run dev` and the tests. Each file here exports a function that gives
 * `{ adapters, controls?, pages? }`: adapters by name, what tests steer them with, and an Express router under /dev.
 */
export function createStandIns() {
  const parts = FACTORIES.map((create) => create());
  const merged = (key) => Object.assign({}, ...parts.map((part) => part[key]));
  return {
    adapters: merged('adapters'),
    controls: merged('controls'),
    pages: parts.flatMap(({ pages }) => pages ?? []),
  };
}
