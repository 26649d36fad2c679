const loads = new Map();

function loadScript(src) {
  if (!loads.has(src)) {
    const load = new Promise((onload, reject) => {
      function onerror() {
        loads.delete(src);
        reject(new Error(`${src} could not be fetched`));
      }
      document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
    });
    loads.set(src, load);
  }
  return loads.get(src);
}

/** Fetches the scripts that scripts/finishWebBuild.js took out of the page. After a failure, call it again. */
export function fetchSignedInScripts() {
  const addresses = document.querySelector('meta[name="signed-in-scripts"]')?.content.split(' ') ?? [];
  return Promise.all(addresses.map(loadScript));
}
