// `npm run check:bundles`: exports the production app for each platform, and fails if a bundle holds dev or test code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../support/processes.js';

const NOT_FOR_RELEASE = /(^|\/)(dev|test)\//;
// Hermes has no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const app = path.join(ROOT, 'mobile-app');
const output = mkdtempSync(path.join(app, '.expo-check-'));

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
} finally {
  rmSync(output, { recursive: true, force: true });
}
