import {STATUS_CODES} from 'node:http';
import {
  apiPrefix,
  endpointNames,
  endpoints,
  successStatus,
  type EndpointName,
} from '@turnout/contract';
import * as z from 'zod';
import {errorSchema, namedSchemas, referenceTo} from './openApiSchemas';
import {isRetryable} from './writeOnce';

const idempotencyKey = {
  name: 'Idempotency-Key',
  in: 'header',
  description:
    'For 24 hours, a repeat under this key is not carried out again.',
  schema: {type: 'string'},
};

function parametersIn(
  place: 'path' | 'query',
  fields = z.object({}),
): object[] {
  // All arrive as text. Their types and limits are those of the parsed values.
  const {properties = {}} = z.toJSONSchema(fields, {io: 'output'});
  const {required = []} = z.toJSONSchema(fields, {io: 'input'});
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function contentOf(schema: z.ZodType, type = 'application/json'): object {
  return {[type]: {schema: referenceTo(schema)}};
}

function operationOf(name: EndpointName): object {
  const endpoint = endpoints[name];
  const {summary, params, query, body, response, contentType} = endpoint;
  const status = successStatus(endpoint);
  return {
    operationId: name,
    summary,
    security: endpoint.public ? [] : [{bearer: []}],
    parameters: [
      ...parametersIn('path', params),
      ...parametersIn('query', query),
      ...(isRetryable(endpoint) ? [idempotencyKey] : []),
    ],
    requestBody: body && {
      required: !body.safeParse({}).success,
      content: contentOf(body),
    },
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: response && contentOf(response, contentType),
      },
      default: {description: 'Refused', content: contentOf(errorSchema)},
    },
  };
}

/** The endpoint table as an OpenAPI document. */
export function describeApi(): object {
  const paths: Record<string, object> = {};
  for (const name of endpointNames) {
    const {method, path} = endpoints[name];
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = {
      ...paths[template],
      [method.toLowerCase()]: operationOf(name),
    };
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Turnout', version: '1'},
    servers: [{url: apiPrefix}],
    paths,
    components: {
      schemas: namedSchemas(),
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
    },
  };
}
