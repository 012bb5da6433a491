import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { NotFoundError } from '../errors.js';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../console/dist', import.meta.url));

/** Serves the console's build. Every path outside static/ is a page of the single-page app. */
export function createConsoleRoutes() {
  const router = Router();

  router.get('/', (_request, response) => response.redirect('/console/'));

  // The file names hold a content hash, so they can be cached for ever.
  const serveFile = express.static(join(BUILD_DIRECTORY, 'static'), { immutable: true, maxAge: '1y' });
  router.use('/console/static', serveFile, () => {
    throw new NotFoundError();
  });

  router.get('/console{/*page}', (_request, response, next) => {
    response.sendFile('index.html', { root: BUILD_DIRECTORY }, (error) => {
      if (error?.code === 'ENOENT') next(new NotFoundError('The console is not built. Run "npm run build".'));
      else if (error && error.code !== 'ECONNABORTED') next(error);
    });
  });

  return router;
}
