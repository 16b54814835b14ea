import {sql, type RawBuilder} from 'kysely';

/** count(*) is a bigint, which the driver would give as text. */
export const rowCount = sql<number>`count(*)::int`;

/** For `= anyOf(list)`: unlike IN, it takes a list of any length, even none. */
export function anyOf(values: string[]): RawBuilder<string> {
  return sql`any(${values})`;
}
