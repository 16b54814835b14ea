import {limits} from '@turnout/contract';
import {fastify, LogController, type FastifyInstance} from 'fastify';
import type {Clock} from '../context';
import type {Settings} from '../settings';
import {sendError} from './errors';
import {describeError, logResponse} from './logging';
import {addSecurityHeaders} from './securityHeaders';

const drainMs = 8000;

/** Many clients label a request as JSON even when it has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
}

/** On closing, Node drops only the connections that are idle at that moment. */
function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), drainMs).unref();
  });
}

export function createHttpServer(
  settings: Settings,
  clock: Clock,
): FastifyInstance {
  const app = fastify({
    bodyLimit: limits.bodyBytes,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    logger: {level: settings.LOG_LEVEL, serializers: {err: describeError}},
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: sendError,
    requestTimeout: 30_000,
    // The database closes last, so a request that arrives meanwhile is served.
    return503OnClosing: false,
  });
  acceptEmptyJson(app);
  drainOnClose(app);
  addSecurityHeaders(app, settings);
  app.setErrorHandler(sendError);
  app.addHook('onResponse', logResponse);
  app.addHook('onRequest', async (_request, reply) => {
    // The app sets its clock by this, so that it shows what the rules will say.
    reply.header('date', clock.now().toUTCString());
  });
  return app;
}
