import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';

const built = (workspace) => fileURLToPath(new URL(`../../../${workspace}/dist`, import.meta.url));

// Both bundlers put a hash of the content in the name of every file under these folders.
const HASHED_FOLDERS = ['_expo', 'assets'];

export function serveSites(app, sites) {
  for (const [name, root] of Object.entries({ app: built('mobile-app'), console: built('staff-console'), ...sites })) {
    const setHeaders = (res, file) => {
      const isHashed = HASHED_FOLDERS.includes(path.relative(root, file).split(path.sep)[0]);
      res.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    };
    const files = express.static(root, { setHeaders });
    const pageForScreens = (req, res, next) => {
      if (!path.extname(req.path)) req.url = '/index.html';
      next();
    };
    // The app's build compresses its scripts far better than could be done while a request waits.
    const brotli = { enableBrotli: true, orderPreference: ['br'], index: false, serveStatic: { setHeaders } };
    app.use(`/${name}/_expo`, serveCompressed(path.join(root, '_expo'), brotli));
    app.use(`/${name}`, files, pageForScreens, files);
  }
  app.get('/', (req, res) => res.redirect('/app/'));
}
