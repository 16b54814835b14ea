import {
  ApiError,
  attemptLimits,
  type AttemptKeys,
  type AttemptKind,
} from '@turnout/contract';
import type {Pool} from 'pg';
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import {digest} from '../secrets';

/** Spends a point, or refuses with the time to wait. */
export async function spend(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    throw outcome instanceof RateLimiterRes
      ? new ApiError({
          code: 'too_many_requests',
          details: {retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000)},
        })
      : outcome;
  }
}

/** Counts tries in PostgreSQL, so that limits hold across server processes. */
export class Attempts {
  private readonly limiters: [AttemptKind, RateLimiterPostgres][];

  constructor(pool: Pool) {
    const kinds = Object.keys(attemptLimits) as AttemptKind[];
    this.limiters = kinds.map((kind, index) => [
      kind,
      new RateLimiterPostgres({
        ...attemptLimits[kind],
        storeClient: pool,
        storeType: 'pool',
        tableName: 'attempts',
        tableCreated: true,
        keyPrefix: kind,
        // They share a table, which one of them keeps clean.
        clearExpiredByTimeout: index === 0,
      }),
    ]);
  }

  /** Counts every try. */
  count(keys: AttemptKeys): Promise<void> {
    return this.forEach(keys, spend);
  }

  /** Counts failed tries. The point is taken first, or guesses could race. */
  async countFailure<Result>(
    keys: AttemptKeys,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.count(keys);
    const result = await attempt();
    await this.forEach(keys, (limiter, key) => limiter.reward(key));
    return result;
  }

  private async forEach(
    keys: AttemptKeys,
    act: (limiter: RateLimiterPostgres, key: string) => Promise<unknown>,
  ): Promise<void> {
    for (const [kind, limiter] of this.limiters) {
      const key = keys[kind];
      if (key !== undefined) {
        await act(limiter, digest(key));
      }
    }
  }
}
