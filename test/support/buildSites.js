import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const folder = (name) => fileURLToPath(new URL(`../../${name}`, import.meta.url));

/** Most browser tests use a release-mode build of the development entry, so that they can drive and buy. */
export const TEST_SITES = { app: folder('dev/app/dist') };

/** The web app as it is released: the production entry and its service worker. */
export const RELEASE_SITES = { app: folder('mobile-app/dist') };

const run = (workspace, ...command) =>
  execFileSync('npx', command, {
    cwd: folder(workspace),
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
  });

const runScript = (name, site) => execFileSync(process.execPath, [folder(`mobile-app/scripts/${name}.js`), site]);

export const finishWebBuild = (site) => runScript('finishWebBuild', site);

/** Writes the service worker for the files that are now in a build's folder. */
export const buildServiceWorker = (site) => runScript('buildServiceWorker', site);

/** Builds both, and the console. SKIP_BUILD=1 reuses the last builds. */
export default function buildSites() {
  if (process.env.SKIP_BUILD) return;
  for (const workspace of ['dev/app', 'mobile-app']) run(workspace, 'expo', 'export', '-p', 'web');
  finishWebBuild(RELEASE_SITES.app);
  run('staff-console', 'vite', 'build', '--logLevel', 'error');
  process.env.SKIP_BUILD = '1';
}
