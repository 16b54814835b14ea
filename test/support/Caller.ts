import {ApiError, endpoints} from '@turnout/contract';
import type {Api} from '../../src/services/Api';

/** Someone who uses the API, signed in or not. */
export class Caller {
  constructor(
    private readonly api: Api,
    readonly token: string | null = null,
  ) {}

  /** Fails on an answer that is not exactly what the contract describes. */
  async call(name, input = {}, options = {}) {
    const {token} = this;
    const answer = await this.api.call(name, input, {token, ...options});
    // Parsing drops unknown fields, so an extra one shows as a difference.
    expect(answer).toEqual(endpoints[name].response?.parse(answer));
    return answer;
  }

  /** Calls an endpoint whose path names `target`: `on(event, 'register')`. */
  on(target, name, body?, options?) {
    return this.call(name, {params: {id: target.id}, body}, options);
  }

  /** The first page of a list. */
  async list(name, input = {}) {
    return (await this.call(name, input)).items;
  }
}

/** How a call ended: `ok`, or a refusal such as `409 event_full`. */
export async function outcome(call: Promise<unknown>) {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiError) {
      return `${error.status} ${error.code}`;
    }
    throw error;
  }
}

/** How many of the calls ended each way. */
export async function tally(calls) {
  const counts = {};
  for (const ending of await Promise.all(calls.map(outcome))) {
    counts[ending] = (counts[ending] ?? 0) + 1;
  }
  return counts;
}
