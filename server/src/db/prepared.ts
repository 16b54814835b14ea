import type {CompiledQuery, RawBuilder} from 'kysely';
import {statementNames, type Db} from './connection';

type Statement<Result> = (db: Db, values: unknown[]) => Promise<Result>;

/**
 * For hot paths: a fixed query with $n for its values. It is compiled once a
 * process and planned once a connection, so its plan must suit every value.
 */
export function prepared<Row>(
  name: string,
  build: (db: Db) => {compile(db: Db): CompiledQuery<Row>},
): Statement<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, parameters) => {
    if (!query) {
      query = build(db).compile(db);
      statementNames.set(query.sql, name);
    }
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
}

/** An answer that PostgreSQL has already written, to be sent unparsed. */
export class JsonText {
  constructor(readonly text: string) {}
}

/** For a query that selects one JSON text, as `json`. */
export function preparedJson(
  name: string,
  query: RawBuilder<{json: string}>,
): Statement<JsonText | undefined> {
  const read = prepared(name, () => query);
  return async (db, values) => {
    const [row] = await read(db, values);
    return row && new JsonText(row.json);
  };
}
