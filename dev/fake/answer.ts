import {
  endpoints,
  eventDetailSchema,
  parseRequest,
  refuse,
  type EndpointName,
  type RawInput,
} from '@turnout/contract';
import {addHours} from 'date-fns/addHours';
import type {CallOptions} from '../../src/services/Api';
import type {Context, UserContext} from './context';
import {handlers} from './endpoints/handlers';
import {readEvent} from './readEvent';

/** What arrives of a value that is sent: a copy, with dates as text. */
export function overTheWire<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function authenticate(context: Context, token: string): UserContext {
  const {sessions, users} = context.db;
  const {userId} = sessions.find({token}) ?? refuse('signed_out');
  const user =
    users.find({id: userId, suspended: false}) ?? refuse('signed_out');
  return {...context, user, userId, token};
}

function writeOnce(
  context: UserContext,
  key: string,
  request: string,
  write: () => unknown,
): unknown {
  const {db, userId, now} = context;
  const earlier = db.requestResults.find({userId, key});
  if (!earlier) {
    const row = {userId, key, request, expiresAt: addHours(now, 24)};
    return db.requestResults.insert({
      ...row,
      result: overTheWire(write() ?? null),
    }).result;
  }
  if (earlier.request !== request) {
    refuse('request_id_reused');
  }
  // An act on an event is answered with the event as it stands now.
  const event = eventDetailSchema.safeParse(earlier.result).data;
  return event ? readEvent(context, event.id) : earlier.result;
}

function run(
  visitor: Context,
  name: EndpointName,
  raw: RawInput,
  {token, requestId}: CallOptions,
): unknown {
  const endpoint = endpoints[name];
  // `Handlers` has matched each one to its endpoint; here all look alike.
  const handle = handlers[name] as (
    context: Context,
    input: unknown,
  ) => unknown;
  if (endpoint.public) {
    return handle(visitor, parseRequest(name, raw));
  }

  const context = authenticate(visitor, token ?? '');
  const input = parseRequest(name, raw);
  const act = (): unknown => handle(context, input);
  const isRetryable =
    endpoint.method !== 'GET' && !endpoint.path.startsWith('/auth/');
  return requestId && isRetryable
    ? writeOnce(context, requestId, JSON.stringify([name, input]), act)
    : act();
}

export function answer(
  context: Context,
  name: EndpointName,
  input: RawInput,
  options: CallOptions,
): unknown {
  const reply = run(context, name, overTheWire(input), options);
  return endpoints[name].response?.parse(overTheWire(reply));
}
