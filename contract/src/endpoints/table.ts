import type * as z from 'zod';
import {parseInput, refuse} from '../errors/ApiError';
import {accountEndpoints} from './accounts';
import {attendanceEndpoints} from './attendance';
import {clubEndpoints} from './clubs';
import type {Endpoint} from './Endpoint';
import {eventEndpoints} from './events';
import {invitationEndpoints} from './invitations';
import {notificationEndpoints} from './notifications';
import {peopleEndpoints} from './people';
import {progressEndpoints} from './progress';
import {venueEndpoints} from './venues';

const table = {
  ...accountEndpoints,
  ...venueEndpoints,
  ...eventEndpoints,
  ...attendanceEndpoints,
  ...invitationEndpoints,
  ...peopleEndpoints,
  ...clubEndpoints,
  ...progressEndpoints,
  ...notificationEndpoints,
};

type Table = typeof table;
export type EndpointName = keyof Table;

type NamesWith<Trait> = {
  [Name in EndpointName]: Table[Name] extends Trait ? Name : never;
}[EndpointName];
export type PublicEndpointName = NamesWith<{public: true}>;
export type ReadName = NamesWith<{method: 'GET'}>;
export type WriteName = Exclude<EndpointName, ReadName>;
export type PagedName = NamesWith<{query: {shape: {cursor: z.ZodType}}}>;

export const apiPrefix = '/api/v1';
export const endpoints: Record<EndpointName, Endpoint> = table;
export const endpointNames = Object.keys(table) as EndpointName[];

type Part = 'params' | 'query' | 'body';
export type RawInput = Partial<Record<Part, unknown>>;

/** What a caller sends. */
export type Input<Name extends EndpointName> = {
  [P in keyof Table[Name] & Part]: z.input<Table[Name][P]>;
};

/** What a handler gets: checked, tidied and with defaults filled in. */
export type ParsedInput<Name extends EndpointName> = {
  [P in keyof Table[Name] & Part]: z.output<Table[Name][P]>;
};

export type Output<Name extends EndpointName> = z.output<
  Table[Name] extends {response: infer Schema} ? Schema : z.ZodVoid
>;

export function parseRequest<Name extends EndpointName>(
  name: Name,
  raw: RawInput,
): ParsedInput<Name> {
  const {params, query, body} = endpoints[name];
  const parsed: RawInput = {
    // A path with a malformed id names nothing.
    params:
      params && (params.safeParse(raw.params).data ?? refuse('not_found')),
    query: query && parseInput(query, raw.query ?? {}),
    body: body && parseInput(body, raw.body ?? {}),
  };
  return parsed as ParsedInput<Name>;
}

export function successStatus({response, creates}: Endpoint): number {
  if (!response) {
    return 204;
  }
  return creates ? 201 : 200;
}
