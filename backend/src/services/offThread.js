import { Piscina } from 'piscina';
import { createKeyedQueue } from '../keyedQueue.js';

// Two threads, so that one long task does not hold up everyone else's short ones. Idle threads end.
const pool = new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: 60_000 });
const callerQueue = createKeyedQueue({ atOnce: 1 });

/**
 * Calls the function that a module exports as `name` on a worker thread, for work that would make other requests wait.
 * `input` and the result are copied between the threads, so both should be small, or strings.
 * @param {URL} moduleUrl
 * @param {string} callerId One caller has one thread at a time.
 */
export const offThread = (moduleUrl, name, input, callerId) =>
  callerQueue(callerId, () => pool.run(input, { filename: moduleUrl.href, name }));
