import type {Insertable, Selectable, Updateable} from 'kysely';
import type {MovableClock} from '../../dev/MovableClock';
import type {Tables} from '../../server/src/db/tables';
import type {Api} from '../../src/services/Api';

type Table = keyof Tables;
type Row<Name extends Table> = Selectable<Tables[Name]>;

/** Every account that `addAccount` makes has this password. */
export const password = 'correct horse';

/** Turnout's API with an operator's access to its tables, mail and clock. */
export interface Backend {
  api: Api;
  clock: MovableClock;
  /** A signed-in account, without the cost of hashing a password for each. */
  addAccount(user: Partial<Row<'users'>>): Promise<{id: string; token: string}>;
  insert<Name extends Table>(
    table: Name,
    row: Insertable<Tables[Name]>,
  ): Promise<Row<Name>>;
  select<Name extends Table>(
    table: Name,
    where: Partial<Row<Name>>,
  ): Promise<Row<Name>[]>;
  update<Name extends Table>(
    table: Name,
    where: Partial<Row<Name>>,
    changes: Updateable<Tables[Name]>,
  ): Promise<unknown>;
  remove<Name extends Table>(
    table: Name,
    where: Partial<Row<Name>>,
  ): Promise<unknown>;
  /** Ends events, sends reminders and tells clubs' followers. */
  runDueWork(): Promise<void>;
  /** Once all that is queued has gone out; oldest first. */
  mailTo(email: string): Promise<{subject: string; text: string}[]>;
  close(): Promise<void>;
}
