import { afterAll, afterEach, beforeAll } from 'vitest';
import { startServer } from './server.js';

/** One server for a file's or a suite's tests. The object is filled in before the first of them runs. */
export function useServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(typeof options === 'function' ? await options() : options));
  });
  afterEach(() => void server.clock.reset());
  afterAll(() => server.stop?.());
  return server;
}
