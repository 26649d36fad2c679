// Makes Expo's web export into the released site: `node scripts/finishWebBuild.js [folder]`.
const { createHash } = require('node:crypto');
const { readdir, readFile, rm, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const { brotliCompress } = require('node:zlib');
const subsetFont = require('subset-font');
const { buildServiceWorker, folderArgument } = require('./buildServiceWorker');

const LATIN_1 = String.fromCodePoint(...Array.from({ length: 224 }, (_, index) => index + 32));
// Any other character is drawn in the phone's own font.
const FONT_CHARACTERS = `${LATIN_1}₹‘’“”•…–—−≈→`;

/** Replaces an exported font, such as Inter_600SemiBold.<hash>.ttf, with a small one. Gives its CSS. */
async function shrinkFont(folder, file) {
  const [family, weight] = /^\w+_(\d00)\w+/.exec(path.basename(file));
  const options = { targetFormat: 'woff2', noLayoutClosure: true };
  const font = await subsetFont(await readFile(path.join(folder, file)), FONT_CHARACTERS, options);
  const name = `assets/${family}.${createHash('sha256').update(font).digest('hex').slice(0, 16)}.woff2`;
  await writeFile(path.join(folder, name), font);
  await rm(path.join(folder, file));
  return `@font-face{font-family:${family};font-weight:${weight};font-display:swap;src:url(/app/${name})}`;
}

/**
 * Expo puts all that two lazy chunks share into one script, and has the page wait for it. Sign-in uses none of that,
 * so the page only names it, beside the signed-in app's own script, for pwa/signedInScripts.web.js to fetch.
 */
function deferSignedInScripts(html, files) {
  const [tag, common] = /<script src="([^"]*\/__common-\w+\.js)"[^>]*><\/script>/.exec(html) ?? [];
  const own = files.find((file) => /\/SignedInApp-\w+\.js$/.test(file));
  if (!tag || !own) throw new Error('The export lacks the scripts of the signed-in app');
  return html.replace(tag, `<meta name="signed-in-scripts" content="${common} /app/${own}">`);
}

async function compress(file) {
  await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));
}

async function finishWebBuild(folder) {
  const files = (await readdir(folder, { recursive: true })).map((file) => file.replaceAll(path.sep, '/'));
  const fonts = await Promise.all(
    files.filter((file) => file.endsWith('.ttf')).map((file) => shrinkFont(folder, file)),
  );
  const page = path.join(folder, 'index.html');
  const html = deferSignedInScripts(await readFile(page, 'utf8'), files);
  await writeFile(page, html.replace('</style>', `${fonts.join('')}</style>`));
  await buildServiceWorker(folder);
  await Promise.all(
    files.filter((file) => /^_expo\/.*\.js$/.test(file)).map((file) => compress(path.join(folder, file))),
  );
}

finishWebBuild(folderArgument());
