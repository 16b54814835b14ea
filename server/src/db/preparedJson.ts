import type {RawBuilder} from 'kysely';
import type {Pool} from 'pg';
import type {Db} from './connection';

/** An answer that PostgreSQL has already written, to be sent unparsed. */
export class JsonText {
  constructor(readonly text: string) {}
}

type Read = (
  source: {db: Db; pool: Pool},
  values: unknown[],
) => Promise<JsonText | null>;

/**
 * For hot reads: fixed SQL with $n parameters, selecting one JSON text. It is
 * prepared once a connection and runs outside any transaction.
 */
export function preparedJson(name: string, query: RawBuilder<unknown>): Read {
  let text: string | undefined;
  return async ({db, pool}, values) => {
    text ??= query.compile(db).sql;
    const {rows} = await pool.query<[string | null]>({
      name,
      text,
      values,
      rowMode: 'array',
    });
    const json = rows[0]?.[0];
    return json ? new JsonText(json) : null;
  };
}
