import { checkAdapters } from './adapters/index.js';
import { connect } from './database.js';

/**
 * @typedef {object} Context What every service takes first, as `ctx`. Each adapter's file describes its interface.
 * @property {object} settings The checked environment variables, by name.
 * @property {import('./database.js').Db} db
 * @property {import('pg').Pool} pool For libraries that need one. Services use `db`.
 * @property {import('pino').Logger} log
 * @property {() => Promise<void>} close
 * @property {{ now(): Date }} clock
 * @property {object} mail
 * @property {object} mediaStore
 * @property {object | null} sms Null, like the three below, when it is not set up.
 * @property {object | null} registration
 * @property {object | null} priceFeed
 * @property {object | null} purchases
 */

/** @returns {Context} */
export function createContext(settings, adapters) {
  checkAdapters(adapters);
  return { settings, ...adapters, ...connect(settings) };
}
