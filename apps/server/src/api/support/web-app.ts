import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser app under /app/. A path that is not a file is a screen, and gets the app's page. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));

  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
    // Fonts and icons are exported under their package's path, which includes ".pnpm".
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    if (extname(path)) return reply.sendFile(path);
    if (existsSync(join(folder, 'index.html'))) return reply.sendFile('index.html');
    return reply.code(404).type('text/plain').send('The browser app has not been built. Run: npm start');
  });
}
