import {refuse, type List, type PageQuery} from '@turnout/contract';

export function byStart<Event extends {start: Date}>(events: Event[]): Event[] {
  return [...events].sort((a, b) => a.start.getTime() - b.start.getTime());
}

/** A row's place in its list, as text that sorts as the numbers do. */
function positionAt(...numbers: number[]): string {
  return numbers.map(number => String(number).padStart(15, '0')).join('_');
}

export function inserted({seq}: {seq: number}): string {
  return positionAt(seq);
}

export function starting(row: {event: {start: Date; seq: number}}): string {
  return positionAt(row.event.start.getTime(), row.event.seq);
}

export function paginate<Item>(
  items: Item[],
  positionOf: (item: NoInfer<Item>) => string,
  direction: 'asc' | 'desc',
  {cursor, limit}: PageQuery,
): List<Item> {
  if (cursor && !/^[\d_]{15,}$/.test(cursor)) {
    refuse('cursor_invalid');
  }
  const follows = (a: string, b: string): boolean =>
    direction === 'asc' ? a > b : a < b;
  const rest = items
    .filter(item => !cursor || follows(positionOf(item), cursor))
    .sort((a, b) => (follows(positionOf(a), positionOf(b)) ? 1 : -1));
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return {
    items: rest.slice(0, limit),
    nextCursor: last ? positionOf(last) : null,
  };
}
