import {refuse} from '@turnout/contract';

/** `seq` counts rows in the order of their insertion. */
export type Stored<Row> = Row & {seq: number};

function matching<Row>(where: Partial<Row>): (row: Row) => boolean {
  const columns = Object.keys(where) as (keyof Row)[];
  return row => columns.every(column => row[column] === where[column]);
}

/** Rows in insertion order. They are handed out live, to be changed in place. */
export class Table<Row, Given = Row> {
  private rows: Stored<Row>[] = [];
  private lastSeq = 0;

  constructor(
    private readonly defaults: () => NoInfer<Partial<Row>> = () => ({}),
  ) {}

  insert(given: Given): Stored<Row> {
    const columns = Object.entries(given as object);
    const row = {
      ...this.defaults(),
      ...Object.fromEntries(columns.filter(([, value]) => value !== undefined)),
      seq: ++this.lastSeq,
    } as Stored<Row>;
    this.rows.push(row);
    return row;
  }

  all(where: Partial<Row> = {}): Stored<Row>[] {
    return this.rows.filter(matching(where));
  }

  find(where: Partial<Row>): Stored<Row> | undefined {
    return this.rows.find(matching(where));
  }

  get(where: Partial<Row>): Stored<Row> {
    return this.find(where) ?? refuse('not_found');
  }

  has(where: Partial<Row>): boolean {
    return this.find(where) !== undefined;
  }

  update(where: Partial<Row>, changes: Partial<Row>): void {
    this.all(where).forEach(row => Object.assign(row, changes));
  }

  /** Removes the matching rows or, given `only`, those of them that it picks. */
  remove(where: Partial<Row>, only: (row: Row) => boolean = () => true): void {
    const matches = matching(where);
    this.rows = this.rows.filter(row => !(matches(row) && only(row)));
  }
}
