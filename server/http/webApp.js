import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import staticFiles from '@fastify/static';
import { ApiError } from './errors.js';

const PAGE = 'index.html';
// The bundler puts a hash of the content into these names, so a changed file has a new address.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const wantsPage = ({ method, headers }) => ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');

/** Serves the built app. Any address that a browser opens and no route has is one of the app's screens. */
export async function serveWebApp(app, root) {
  const built = existsSync(join(root, PAGE));
  if (built) {
    await app.register(staticFiles, {
      root,
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders(reply, file) {
        const unchanging = HASHED_NAME.test(basename(file));
        reply.header('cache-control', unchanging ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    if (!wantsPage(request)) throw new ApiError(404, 'not_found', 'There is no such call or file.');
    if (!built) throw new ApiError(404, 'not_found', 'The web app is not built. Run npm run build and start again.');
    return reply.sendFile(PAGE);
  });
}
