import { refuse } from '@takhti/domain';
import { Router, static as serveFiles } from 'express';
import { extname } from 'node:path';

// Expo puts a hash of the content in the name of every bundle and asset.
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the exported web app. Every path that is not a file is one of its screens. */
export function webApp(folder: string): Router {
  const files = serveFiles(folder, {
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', files)
    .get('/app/*screen', (request, response) => {
      if (extname(request.path)) refuse('notFound');
      response.sendFile('index.html', { root: folder, headers: { 'Cache-Control': 'no-cache' } });
    });
}
