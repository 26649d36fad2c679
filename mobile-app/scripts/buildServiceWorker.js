// Adds the service worker to an exported web build: `node scripts/buildServiceWorker.js [folder]`.
const path = require('node:path');
const { generateSW } = require('workbox-build');

async function buildServiceWorker(folder) {
  const { count, size, warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    cacheId: 'pahiya',
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts, which Expo files under node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    // These have a hash in their names, so the copy that the page has just downloaded will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // There is no other route, so requests to the API always go to the network and are never stored.
    navigateFallback: 'index.html',
    importScripts: ['notification-clicks.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files (${Math.round(size / 1000)} kB) for use offline.`);
}

buildServiceWorker(path.resolve(process.argv[2] ?? path.join(__dirname, '../dist')));
