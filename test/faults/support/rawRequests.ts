import {once} from 'node:events';
import http from 'node:http';
import {text} from 'node:stream/consumers';
import {apiPrefix, endpointNames, endpoints} from '@turnout/contract';
import fc from 'fast-check';
import {badValues} from './badValues';

/** Unlike `encodeURIComponent`, this lets a lone surrogate through. */
function encode(value) {
  const plain = typeof value === 'string' ? value : JSON.stringify(value);
  return (plain ?? '')
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%BC');
}

function toRaw(name, {params, query = {}, body}, token) {
  const {method, path} = endpoints[name];
  const pairs = Object.entries(query).flatMap(([field, value]) =>
    [value ?? []].flat().map(item => `${field}=${encode(item)}`),
  );
  return {
    method,
    path: apiPrefix + path.replace(/:(\w+)/g, (_, key) => encode(params[key])),
    search: pairs.join('&'),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    body: body ? JSON.stringify(body) : '',
  };
}

const header = (name, values) =>
  values.map(value => raw => ({headers: {...raw.headers, [name]: value}}));

const bodySpoilers = [
  ...['null', '[]', '"text"', '1e999', '\0', '{"__proto__":{"a":1}}'].map(
    body => () => ({body}),
  ),
  ({body, headers}) => ({
    body: body.replace('{', `{"a":${'['.repeat(7500)}${']'.repeat(7500)},`),
    headers: {...headers, 'idempotency-key': 'deep'},
  }),
  ({body}) => ({body: body.slice(0, -1)}),
  ({body}) => ({body: body.replace(/:\d+/, ':1e999')}),
  ({body}) => ({body: body.padEnd(17_000)}),
  ({body}) => ({body: Buffer.from(body.replace(':"', ':"\xFF'), 'latin1')}),
  ...header('content-type', [
    '',
    ';;',
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'application/json; charset=utf-16',
  ]),
];

const envelopeSpoilers = [
  ...['%', '%00', '/', 'x'.repeat(2000)].map(end => ({path}) => ({
    path: path + end,
  })),
  ...['%', '__proto__=1', 'limit[]=1'].map(end => ({search}) => ({
    search: `${search}&${end}`,
  })),
  ...header('authorization', ['Bearer', 'Basic YTpi', 'Bearer \xFF\xFE']),
  ...header('idempotency-key', ['', "\xFF'", 'k'.repeat(8000), ['a', 'b']]),
  ...header('x-forwarded-for', ['not an address']),
  ...header('content-encoding', ['gzip']),
  ...header('accept-encoding', ['br;q=x, *;q=-1']),
  ...header('accept', ['image/png']),
];

/** The valid request many times over, each time with one part spoiled. */
export function spoiledRequests(name, input, token) {
  let seed = 100 * endpointNames.indexOf(name);
  const withBadFields = Object.entries(input).flatMap(([part, fields]) =>
    Object.entries(fields).flatMap(([field, good]) =>
      badValues(field, good, seed++).map(bad =>
        toRaw(name, {...input, [part]: {...fields, [field]: bad}}, token),
      ),
    ),
  );

  const some = (list, count) =>
    fc.sample(fc.shuffledSubarray(list, {minLength: count, maxLength: count}), {
      seed,
      numRuns: 1,
    })[0];
  const spoilers = [
    ...(input.body ? bodySpoilers : some(bodySpoilers, 3)),
    ...some(envelopeSpoilers, 5),
  ];
  const raw = toRaw(name, input, token);
  return [
    ...withBadFields,
    ...spoilers.map(spoil => ({...raw, ...spoil(raw)})),
  ];
}

/** Sends what the app's own client would refuse to. */
export async function sendRaw(
  serverUrl,
  {method, path, search, headers, body},
) {
  const request = http.request(serverUrl, {
    method,
    path: `${path}?${search}`,
    headers: {...headers, 'content-length': Buffer.byteLength(body)},
  });
  const [response] = await once(request.end(body), 'response');
  return {status: response.statusCode, answer: await text(response)};
}
