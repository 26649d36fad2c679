import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { handleError, refuseUnknownPath } from './middleware/handleError.js';
import { mountRoutes } from './middleware/mountRoutes.js';
import { requestLog } from './middleware/requestLog.js';
import { serveSites } from './middleware/serveSites.js';
import { ROUTES } from './routers/index.js';

/** The API at /, with the web app at /app/ and the console at /console/. `sites` overrides their build folders. */
export function createApp(ctx, { sites } = {}) {
  const { CORS_ORIGINS, TRUSTED_PROXIES } = ctx.settings;
  const app = express();
  app.set('trust proxy', TRUSTED_PROXIES).set('etag', false);
  app.use(
    requestLog(ctx.log),
    helmet({
      contentSecurityPolicy: {
        directives: {
          'img-src': ["'self'", 'blob:', 'data:'],
          'connect-src': ["'self'", 'blob:', 'data:'],
          'upgrade-insecure-requests': null,
        },
      },
      crossOriginResourcePolicy: { policy: 'same-site' },
    }),
    compression(),
  );
  if (CORS_ORIGINS.length) app.use(cors({ origin: CORS_ORIGINS, credentials: true, maxAge: 3600 }));
  serveSites(app, sites);
  mountRoutes(app, ctx, ROUTES);
  app.use(refuseUnknownPath, handleError(ctx.log));
  return app;
}
