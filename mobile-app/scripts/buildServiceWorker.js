// Adds the service worker to an exported web build: `node scripts/buildServiceWorker.js [folder]`.
const { readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { generateSW } = require('workbox-build');

const SCRIPTS = '_expo/static/js/web';

async function writeLanguageScript(folder) {
  const languages = (await readdir(path.join(folder, SCRIPTS))).map((file) => /^words-(\w+)-\w+\.js$/.exec(file));
  const files = Object.fromEntries(languages.filter(Boolean).map(([file, code]) => [code, `/app/${SCRIPTS}/${file}`]));
  const source = await readFile(path.join(__dirname, 'keepLanguage.js'), 'utf8');
  await writeFile(path.join(folder, 'keep-language.js'), `const LANGUAGE_FILES = ${JSON.stringify(files)};\n${source}`);
}

async function buildServiceWorker(folder) {
  await writeLanguageScript(folder);
  const { count, size, warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    cacheId: 'pahiya',
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the pictures that Expo files under node_modules.
    globIgnores: ['metadata.json', 'keep-language.js', '**/*.{br,map}', `${SCRIPTS}/words-*`],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    // These have a hash in their names, so the copy that the page has just downloaded will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // There is no other route, so requests to the API always go to the network and are never stored.
    navigateFallback: 'index.html',
    importScripts: ['notification-clicks.js', 'shared-text.js', 'keep-language.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files (${Math.round(size / 1000)} kB) for use offline.`);
}

const folderArgument = () => path.resolve(process.argv[2] ?? path.join(__dirname, '../dist'));

module.exports = { buildServiceWorker, folderArgument };
if (require.main === module) buildServiceWorker(folderArgument());
