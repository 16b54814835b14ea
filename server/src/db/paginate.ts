import {refuse, type List, type PageQuery} from '@turnout/contract';
import {sql, type Expression, type SelectQueryBuilder} from 'kysely';

interface PageOrder {
  /** A whole number. */
  by: Expression<unknown>;
  /** A uuid column that settles ties. */
  tie: string;
  direction: 'asc' | 'desc';
}

const cursorPattern = /^(\d{1,18})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export const eventStartSeconds = sql`extract(epoch from events.start)::bigint`;

/** Keyset paging: rows added meanwhile neither repeat nor hide any. */
export async function paginate<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {by, tie, direction}: PageOrder,
  {cursor, limit}: PageQuery,
): Promise<List<Row>> {
  if (cursor) {
    const [, value, id] =
      cursorPattern.exec(cursor) ?? refuse('cursor_invalid');
    const beyond = direction === 'asc' ? sql`>` : sql`<`;
    query = query.where(
      sql<boolean>`(${by}, ${sql.ref(tie)}) ${beyond} (${value}, ${id})`,
    );
  }
  const rows = await query
    .select(sql`${by} || '_' || ${sql.ref(tie)}`.as('position'))
    .orderBy(by, direction)
    .orderBy(sql.ref(tie), direction)
    .limit(limit + 1)
    .$castTo<{position: string}>()
    .execute();
  const page = rows.slice(0, limit);
  return {
    items: page.map(({position, ...row}) => row as Row),
    nextCursor: rows.length > limit ? (page.at(-1)?.position ?? null) : null,
  };
}
