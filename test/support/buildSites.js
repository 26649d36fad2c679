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

/** The web app as it is released: the production entry and its service worker. */
export const RELEASE_SITES = { app: folder('mobile-app/dist') };

/** Writes the service worker for the files that are now in a build's folder. */
export const buildServiceWorker = (site) =>
  execFileSync(process.execPath, [folder('mobile-app/scripts/buildServiceWorker.js'), site]);

/** Builds the release, for the few tests and benchmarks that need it. SKIP_BUILD=1 reuses the last one. */
export function buildRelease() {
  if (process.env.SKIP_BUILD) return;
  run('mobile-app', 'expo', 'export', '-p', 'web');
  buildServiceWorker(RELEASE_SITES.app);
}
