import {apiPrefix, endpointNames} from '@turnout/contract';
import {startTestServer} from '../support/testServer';

let server, text, document;

beforeAll(async () => {
  server = await startTestServer();
  text = (await server.app.inject(`${apiPrefix}/openapi.json`)).body;
  document = JSON.parse(text);
});
afterAll(() => server.close());

test('it lists every endpoint, at a route that is served', () => {
  const listed = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, {operationId, parameters}]) => {
      const url = parameters
        .filter(parameter => parameter.in === 'path' && parameter.required)
        .reduce((url, {name}) => url.replace(`{${name}}`, `:${name}`), path);
      const route = {method: method.toUpperCase(), url: apiPrefix + url};
      return server.app.hasRoute(route) && operationId;
    }),
  );

  expect(listed.sort()).toEqual(endpointNames.toSorted());
});

test('every schema is both defined and used', () => {
  const used = new Set(text.match(/(?<="#\/components\/schemas\/)[^"]+/g));
  expect(new Set(Object.keys(document.components.schemas))).toEqual(used);
});

test('it carries the contract’s limits, defaults and need for a token', () => {
  expect(document.paths['/auth/sign-in'].post.security).toEqual([]);
  expect(document.paths['/events'].post).toMatchObject({
    security: [{bearer: []}],
    parameters: [{name: 'Idempotency-Key'}],
    responses: {201: {}},
  });
  expect(document.paths['/me/notifications'].get.parameters).toMatchObject([
    {name: 'cursor', required: false},
    {name: 'limit', required: false, schema: {maximum: 100, default: 50}},
  ]);
  expect(document.components.schemas.CreateEventBody).toMatchObject({
    required: ['title', 'category', 'start', 'durationMin', 'venueId'],
    properties: {
      title: {minLength: 3, maxLength: 60},
      durationMin: {minimum: 15, maximum: 240},
      hostPlays: {default: true},
    },
  });
});
