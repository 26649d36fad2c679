import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,staff-console}/test/**/*.test.js', 'test/system/**/*.test.js'],
    setupFiles: ['test/support/seed.js'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each file holds a pool of connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
  },
});
