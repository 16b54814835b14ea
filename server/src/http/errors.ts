import {ApiError, type ProblemCode} from '@turnout/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {DatabaseError} from 'pg';

// SQLSTATE classes: connection, rollback, resources, operator intervention.
const passingDatabaseState = /^(08|40|53|57)/;
const foreignKeyViolation = '23503';
// The driver reports a lost connection by message alone.
const lostConnection =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function problemOf(error: FastifyError): ProblemCode {
  if (error instanceof DatabaseError) {
    if (error.code === foreignKeyViolation) {
      // What the request named was deleted while it ran.
      return 'not_found';
    }
    return passingDatabaseState.test(error.code)
      ? 'unavailable'
      : 'server_failed';
  }
  const isNetworkError =
    /^E[A-Z_]+$/.test(error.code) && !error.code.startsWith('ERR_');
  return isNetworkError || lostConnection.test(error.message)
    ? 'unavailable'
    : 'server_failed';
}

export function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500, message} = error;
  if (statusCode === 413) {
    return new ApiError({code: 'too_large'});
  }
  return statusCode < 500
    ? new ApiError({code: 'invalid_input', message})
    : new ApiError({code: problemOf(error)});
}

/** Logs the error if it is ours, and sets the reply's status and headers. */
export function prepareRefusal(
  thrown: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ApiError {
  const error = toApiError(thrown);
  if (error.status >= 500) {
    request.log.error({err: thrown}, 'request failed');
  }
  if (error.details?.retryAfterSeconds) {
    reply.header('retry-after', error.details.retryAfterSeconds);
  }
  reply.code(error.status);
  return error;
}

export function sendError(
  thrown: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.send(prepareRefusal(thrown, request, reply).toJSON());
}
