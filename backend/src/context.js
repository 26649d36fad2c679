import { checkAdapters } from './adapters/index.js';
import { connect } from './database.js';

/** What every service takes first: `{ settings, db, pool, log, close }` and the adapters by name. */
export function createContext(settings, adapters) {
  checkAdapters(adapters);
  return { settings, ...adapters, ...connect(settings) };
}
