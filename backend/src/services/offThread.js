import { Piscina } from 'piscina';

// Two threads, so that one long task does not hold up everyone else's short ones. Idle threads end.
const pool = new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: 60_000 });

/**
 * Calls the function that a module exports as `name` on a worker thread, for work that would make other requests wait.
 * `input` and the result are copied between the threads, so both should be small, or strings.
 * @param {URL} moduleUrl
 */
export const offThread = (moduleUrl, name, input) => pool.run(input, { filename: moduleUrl.href, name });
