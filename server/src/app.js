import { LIMITS } from '@midrail/rules';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { NotFoundError } from './errors.js';
import { logSerializers } from './logger.js';
import { compressReplies } from './middleware/compressReplies.js';
import { handleError } from './middleware/handleError.js';
import { createRoutes } from './routes/index.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** Builds the Express app from a `context` made by `createContext`. */
export function createApp(context) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.settings.trustedProxies);
  app.use(pinoHttp({ logger: context.logger, serializers: logSerializers }));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: { imgSrc: ["'self'", 'blob:', 'data:'], upgradeInsecureRequests: null },
      },
    }),
  );
  // Any origin is safe here: requests are authenticated by a bearer header, never by a cookie.
  app.use(cors({ maxAge: PREFLIGHT_CACHE_SECONDS, exposedHeaders: ['Retry-After'] }));
  app.use(compressReplies);
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));
  app.use(createRoutes(context));
  app.use(() => {
    throw new NotFoundError();
  });
  app.use(handleError);
  return app;
}
