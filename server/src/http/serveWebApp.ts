import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance, FastifyRequest} from 'fastify';

const cacheForever = 'public, max-age=31536000, immutable';

const serverPath = /^\/(api|dev|assets|pages|mail|\.well-known)(\/|$)/;

/** The app routes in the browser, so any address of a page may be a screen. */
function asksForScreen({url, headers}: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  return (
    Boolean(headers.accept?.includes('text/html')) &&
    !serverPath.test(pathname) &&
    !path.posix.extname(pathname)
  );
}

/** Serves webpack's output, in which every file under assets/ has a hashed name. */
export async function serveWebApp(
  app: FastifyInstance,
  webRoot: string,
): Promise<void> {
  const root = path.resolve(webRoot);
  const hashedFiles = path.join(root, 'assets', path.sep);
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    globIgnore: ['**/*.{br,gz,map}'],
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        file.startsWith(hashedFiles) ? cacheForever : 'no-cache',
      ),
  });
  app.get('/*', (request, reply) => {
    if (asksForScreen(request)) {
      reply.sendFile('index.html');
    } else {
      reply.callNotFound();
    }
  });
}
