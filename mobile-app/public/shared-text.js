// Part of the service worker: takes the messages that another app shares to this one. They wait in memory for the
// Import screen, so that they reach no server, no storage and no address in the browser's history.
/* global self */

const WAIT_MS = 4 * 60_000;
let waiting = null;

async function receive(event) {
  const text = (await event.request.formData()).get('text');
  // An idle worker is stopped, and its memory with it.
  event.waitUntil(
    new Promise((resolve) => {
      waiting = { text, resolve };
      setTimeout(resolve, WAIT_MS);
    }),
  );
  return Response.redirect(new URL('import', self.registration.scope), 303);
}

self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'POST' && url === `${self.registration.scope}share`) event.respondWith(receive(event));
});

self.addEventListener('message', ({ data, ports }) => {
  if (data?.type !== 'takeSharedText') return;
  ports[0].postMessage(waiting?.text ?? null);
  waiting?.resolve();
  waiting = null;
});
