import {ApiError, attemptLimits, type AttemptKind} from '@turnout/contract';
import {addSeconds} from 'date-fns/addSeconds';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {Context} from './context';

export function countAttempt(
  {db, now}: Context,
  kind: AttemptKind,
  key: string,
): unknown {
  const {points, duration} = attemptLimits[kind];
  const earlier = db.attempts.all({kind, key});
  const expiresAt = earlier[0]?.expiresAt ?? addSeconds(now, duration);
  if (earlier.length >= points) {
    const retryAfterSeconds = differenceInSeconds(expiresAt, now);
    throw new ApiError({
      code: 'too_many_requests',
      details: {retryAfterSeconds},
    });
  }
  return db.attempts.insert({kind, key, expiresAt});
}

/** Counts the try only if it throws. */
export function countFailure<Result>(
  context: Context,
  kind: AttemptKind,
  key: string,
  attempt: () => Result,
): Result {
  const counted = countAttempt(context, kind, key);
  const result = attempt();
  context.db.attempts.remove({}, row => row === counted);
  return result;
}
