import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const folder = (name) => fileURLToPath(new URL(`../../${name}`, import.meta.url));

/** Browser tests use a release-mode build of the development entry, so that they can drive and buy. */
export const TEST_SITES = { app: folder('dev/app/dist') };

const run = (workspace, ...command) =>
  execFileSync('npx', command, {
    cwd: folder(workspace),
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
  });

/** Builds the app and the console. SKIP_BUILD=1 reuses the last builds. */
export default function buildSites() {
  if (process.env.SKIP_BUILD) return;
  run('dev/app', 'expo', 'export', '-p', 'web');
  if (existsSync(folder('staff-console/index.html'))) run('staff-console', 'vite', 'build', '--logLevel', 'error');
}
