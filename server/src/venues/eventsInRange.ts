import {limits} from '@turnout/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';

type InstantRef = Date | Expression<unknown>;

/** Events that touch the range. The bound on the start lets the index narrow. */
export function inRange(from: InstantRef, to: InstantRef): RawBuilder<boolean> {
  const longest = sql`make_interval(mins => ${sql.lit(limits.durationMin.max)})`;
  return sql`events.start > ${from}::timestamptz - ${longest}
    and events.start < ${to} and events.ends_at > ${from}
    and events.status <> 'cancelled'`;
}
