import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';
import type {Settings} from '../settings';

const self = "'self'";
const none = "'none'";

function policyFor(settings: Settings): Record<string, string[]> {
  // Older Safari does not count the socket as 'self'.
  const socket = settings.PUBLIC_URL.replace(/^http/, 'ws');
  // A style names its own hosts for tiles, glyphs and sprites.
  const map = new Set(
    [settings.MAP_STYLE_URL, settings.DARK_MAP_STYLE_URL].flatMap(style =>
      style ? [new URL(style).origin, 'https:'] : [],
    ),
  );
  return {
    defaultSrc: [self],
    baseUri: [none],
    objectSrc: [none],
    frameAncestors: [none],
    formAction: [self],
    // react-native-web writes its rules into a <style> element.
    styleSrc: [self, "'unsafe-inline'"],
    imgSrc: [self, 'data:', 'blob:', ...map],
    connectSrc: [self, socket, ...map],
    // MapLibre starts its worker from a blob.
    workerSrc: [self, 'blob:'],
  };
}

export function addSecurityHeaders(
  app: FastifyInstance,
  settings: Settings,
): void {
  // Built once: @fastify/helmet would parse the policy again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: policyFor(settings),
    },
    // Tile servers check who is asking. Paths hold link codes and stay here.
    referrerPolicy: {policy: 'strict-origin'},
    strictTransportSecurity: {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
