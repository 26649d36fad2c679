import { loadFolder } from '../loadFolder.js';

/**
 * Everything outside the product. Each file here declares one adapter: its `name` in the context, the `methods` of
 * its interface, whether it is `optional`, its `settings`, those that go `together`, and `create(settings)`, which
 * builds the real one or gives null when it is not set up.
 */
export const ADAPTERS = await loadFolder(new URL('./', import.meta.url));

export const createAdapters = (settings) =>
  Object.fromEntries(ADAPTERS.map(({ name, create }) => [name, create(settings)]));

export function checkAdapters(adapters) {
  for (const { name, methods, optional } of ADAPTERS) {
    if (optional && !adapters[name]) continue;
    const missing = methods.filter((method) => typeof adapters[name]?.[method] !== 'function');
    if (missing.length) throw new TypeError(`The ${name} adapter lacks ${missing.join(', ')}`);
  }
}
