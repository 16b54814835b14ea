import {
  apiPrefix,
  endpointNames,
  endpoints,
  parseRequest,
  successStatus,
  type EndpointName,
} from '@turnout/contract';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {authenticate} from '../accounts/sessions';
import {
  openContext,
  type Resources,
  type UserContext,
  type VisitorContext,
} from '../context';
import {JsonText} from '../db/prepared';
import {spend} from './attempts';
import {describeApi} from './openApi';
import type {Routes} from './Route';
import {isRetryable, writeOnce, type Retryable} from './writeOnce';

/** `Routes` has matched each use case to its endpoint; here all look alike. */
interface Steps {
  run(context: VisitorContext, input: unknown): Promise<unknown>;
  read?(context: UserContext, id: unknown): Promise<unknown>;
}

function stepsOf(route: Routes[EndpointName]): Steps {
  return typeof route === 'function' ? {run: route} : route;
}

/** Takes the checked input: a raw body may nest too deeply to be serialised. */
function retryableOf(
  name: EndpointName,
  request: FastifyRequest,
  input: unknown,
): Retryable | null {
  const key = request.headers['idempotency-key'];
  return key && isRetryable(endpoints[name])
    ? {key: String(key), request: [name, input]}
    : null;
}

export function visitorOf(
  resources: Resources,
  request: FastifyRequest,
): VisitorContext {
  return {...openContext(resources), address: request.ip};
}

export function serveApi(
  app: FastifyInstance,
  resources: Resources,
  routes: Routes,
): void {
  const actions = new RateLimiterMemory({
    points: resources.settings.ACTIONS_PER_MINUTE,
    duration: 60,
  });

  async function answer(
    name: EndpointName,
    request: FastifyRequest,
  ): Promise<unknown> {
    const endpoint = endpoints[name];
    const {run, read} = stepsOf(routes[name]);
    const visitor = visitorOf(resources, request);
    if (endpoint.public) {
      return run(visitor, parseRequest(name, request));
    }

    const user = await authenticate(visitor, request.headers.authorization);
    const input = parseRequest(name, request);
    if (endpoint.method === 'GET') {
      return run(user, input);
    }

    await spend(actions, user.userId);
    const retryable = retryableOf(name, request, input);
    const result = await writeOnce(user, retryable, context =>
      run(context, input),
    );
    return read ? read(user, result) : result;
  }

  for (const name of endpointNames) {
    const endpoint = endpoints[name];
    app.route({
      method: endpoint.method,
      url: apiPrefix + endpoint.path,
      handler: async (request, reply) => {
        const result = await answer(name, request);
        return reply
          .code(successStatus(endpoint))
          .header('cache-control', 'no-store')
          .type(endpoint.contentType ?? 'application/json; charset=utf-8')
          .send(result instanceof JsonText ? result.text : result);
      },
    });
  }

  const description = describeApi();
  app.get(`${apiPrefix}/openapi.json`, async () => description);
}
