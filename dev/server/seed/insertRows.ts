import type {Db} from '../../../server/src/db/connection';
import type {Tables} from '../../../server/src/db/tables';
import type {Row} from '../../demo/World';

// A statement takes 65,535 parameters at most.
const rowsAtOnce = 2000;

/** Rows that are there already stay as they are. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Row<Table>[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += rowsAtOnce) {
    await db
      .insertInto(table)
      .values(rows.slice(from, from + rowsAtOnce))
      // PostgreSQL has no ON CONFLICT for a table with a deferrable constraint.
      .$if(table !== 'events', insert =>
        insert.onConflict(conflict => conflict.doNothing()),
      )
      .execute();
  }
}
