// `npm run check:bundles`: exports the production app for each platform, and fails if a bundle holds dev or test code
// or a browser must download too much before it can show Sign-in or Garage.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { finishWebBuild } from '../support/buildSites.js';
import { ROOT } from '../support/processes.js';

const NOT_FOR_RELEASE = /(^|\/)(dev|test)\//;
// On a link of 1.6 Mbps, each 100 kB is half a second of a new owner's wait.
const BUDGET_KB = { 'Sign-in': 320, Garage: 680 };
// Hermes has no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const app = path.join(ROOT, 'mobile-app');
const output = mkdtempSync(path.join(app, '.expo-check-'));

/** Fails if the files that a part of the page names, as they are sent, come to more than a budget. */
function checkBudget(screen, html) {
  const files = [...html.matchAll(/\/app\/([^\s")]+\.(?:js|woff2))/g)].map(([, file]) => ({
    name: path.basename(file),
    kb: Math.round(statSync(path.join(output, file.replace(/\.js$/, '.js.br'))).size / 1000),
  }));
  const totalKb = files.reduce((sum, { kb }) => sum + kb, 0);
  console.log(`web: ${screen} needs ${totalKb} kB of a budget of ${BUDGET_KB[screen]}`);
  if (totalKb <= BUDGET_KB[screen]) return;
  console.table(files);
  throw new Error(`${screen} is over its budget. docs/web-app.md says what loads when.`);
}

try {
  execFileSync('npx', ['expo', 'export', '-p', 'all', ...BYTECODE, '--source-maps', '--output-dir', output], {
    cwd: app,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  for (const platform of ['android', 'ios', 'web']) {
    const folder = path.join(output, '_expo/static/js', platform);
    const ours = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name))).sources)
      .filter((source) => !source.includes('node_modules'));
    const strays = ours.filter((source) => NOT_FOR_RELEASE.test(source.replace(ROOT, '')));
    if (!ours.some((source) => source.endsWith('/GarageScreen.js')))
      throw new Error(`The ${platform} bundle lacks the app`);
    if (strays.length) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
    console.log(`${platform}: ${ours.length} of our modules, none from dev/ or test/`);
  }
  finishWebBuild(output);
  const page = readFileSync(path.join(output, 'index.html'), 'utf8');
  checkBudget('Sign-in', page.replace(/<meta name="signed-in-scripts".*?>/, ''));
  checkBudget('Garage', page);
} finally {
  rmSync(output, { recursive: true, force: true });
}
