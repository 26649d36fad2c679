// Part of the service worker, which stores every file of a release but the languages. Of those it keeps the one that
// the page names, and fetches it with each new release. buildServiceWorker.js defines LANGUAGE_FILES: code → address.
/* global caches, self, LANGUAGE_FILES */

const CHOICE = '/app/chosen-language';
const openLanguageCache = () => caches.open('pahiya-language');
const languageFiles = Object.values(LANGUAGE_FILES);

async function storeLanguageFile(file) {
  const cache = await openLanguageCache();
  if (file && !(await cache.match(file, { ignoreVary: true }))) await cache.add(file);
}

async function chooseLanguage(code) {
  await (await openLanguageCache()).put(CHOICE, new Response(code));
  await storeLanguageFile(LANGUAGE_FILES[code]);
}

async function storeChosenLanguage() {
  const choice = await (await openLanguageCache()).match(CHOICE);
  if (choice) await storeLanguageFile(LANGUAGE_FILES[await choice.text()]);
  // The release that is being replaced never named its language, so it could be any.
  else if (self.registration.active) await Promise.all(languageFiles.map(storeLanguageFile));
}

async function dropOldLanguageFiles() {
  const cache = await openLanguageCache();
  const isOld = ({ url }) => ![CHOICE, ...languageFiles].includes(new URL(url).pathname);
  await Promise.all((await cache.keys()).filter(isOld).map((request) => cache.delete(request)));
}

self.addEventListener('install', (event) => event.waitUntil(storeChosenLanguage()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldLanguageFiles()));

self.addEventListener('message', (event) => {
  if (event.data?.type === 'KEEP_LANGUAGE') event.waitUntil(chooseLanguage(event.data.code));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!languageFiles.includes(new URL(request.url).pathname)) return;
  event.respondWith(caches.match(request, { ignoreVary: true }).then((stored) => stored ?? fetch(request)));
});
