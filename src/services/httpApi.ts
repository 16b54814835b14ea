import {
  ApiError,
  apiPrefix,
  endpoints,
  isProblemCode,
  type EndpointName,
  type ErrorBody,
  type Input,
  type Output,
  type RawInput,
} from '@turnout/contract';
import axios, {AxiosError, isAxiosError, type AxiosResponse} from 'axios';
import type {Api, CallOptions} from './Api';

const TIMEOUT_MS = 15_000;

interface HttpApiOptions {
  /** The server's origin. */
  serverUrl: string;
  onResponse?(response: AxiosResponse): void;
}

function fillPath(path: string, params: unknown): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );
}

function toApiError(
  error: AxiosError<Partial<ErrorBody> | undefined>,
): ApiError {
  if (!error.response) {
    const timedOut = error.code === AxiosError.ETIMEDOUT;
    return new ApiError({code: timedOut ? 'timed_out' : 'unreachable'});
  }
  const body = error.response.data;
  // An answer that is not ours comes from a proxy in front of a failing server.
  return body?.code && isProblemCode(body.code)
    ? new ApiError({...body, code: body.code})
    : new ApiError({code: 'unavailable'});
}

export function createHttpApi({serverUrl, onResponse}: HttpApiOptions): Api {
  const http = axios.create({
    baseURL: serverUrl + apiPrefix,
    timeout: TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    paramsSerializer: {indexes: null},
  });

  return {
    async call<Name extends EndpointName>(
      name: Name,
      input: Input<Name>,
      {token, requestId, signal}: CallOptions = {},
    ): Promise<Output<Name>> {
      const {method, path, response: schema} = endpoints[name];
      const {params, query, body}: RawInput = input;
      try {
        const response = await http.request({
          method,
          url: fillPath(path, params),
          params: query,
          // Without a body, axios would label a POST as a form.
          data: method === 'GET' ? undefined : (body ?? {}),
          headers: {
            Authorization: token && `Bearer ${token}`,
            'Idempotency-Key': requestId,
          },
          signal,
        });
        onResponse?.(response);
        return schema && response.data;
      } catch (error) {
        // A read that its caller dropped says nothing about the server.
        throw isAxiosError(error) && !signal?.aborted
          ? toApiError(error)
          : error;
      }
    },
  };
}
