import {
  notificationSchema,
  type AppConfig,
  type EndpointName,
  type Input,
  type Notification,
  type Output,
} from '@turnout/contract';
import {createChannel, type Unsubscribe} from '../../src/device/subscription';
import type {Api, CallOptions} from '../../src/services/Api';
import type {World} from '../demo/World';
import {answer, overTheWire} from './answer';
import type {Context, FakeMail} from './context';
import {runDueWork} from './dueWork';
import {describeNotification} from './endpoints/notifications';
import {createStore, type Row, type Store} from './store';

interface FakeOptions {
  clock: {now(): Date};
  world?: Partial<World>;
  /** The origin of invite links. */
  publicUrl?: string;
  config?: Partial<AppConfig>;
}

export interface FakeBackend {
  api: Api;
  /** The tables, as an operator has them. */
  db: Store;
  /** What a server would have sent, oldest first. */
  mails: FakeMail[];
  /** Replaces every row, which signs everyone out. */
  load(world: Partial<World>): void;
  /** Ends events and sends reminders. Every call does so first, too. */
  runDueWork(): void;
  /** Hears a session's new notifications for as long as it is signed in. */
  watch(token: string, listener: (item: Notification) => void): Unsubscribe;
}

const defaultConfig: AppConfig = {
  defaultCentre: {lat: 39.83, lng: -98.58},
  mapStyleUrl: null,
  darkMapStyleUrl: null,
  termsUrl: null,
  privacyUrl: null,
};

/** The whole API in memory: storage, and the contract's rules. */
export function createFakeBackend({
  clock,
  world = {},
  publicUrl = 'https://turnout.example',
  config,
}: FakeOptions): FakeBackend {
  const now = (): Date => clock.now();
  const db = createStore(world, now);
  const mails: FakeMail[] = [];
  const pushed = createChannel<Row<'notifications'>>();

  /** Listeners hear of a piece of work only once all of it is done. */
  function work<Result>(act: (context: Context) => Result): Result {
    const news: Row<'notifications'>[] = [];
    const result = act({
      db,
      now: now(),
      publicUrl,
      config: {...defaultConfig, ...config},
      mail: mail => mails.push(mail),
      push: notification => news.push(notification),
    });
    news.forEach(pushed.emit);
    return result;
  }

  async function call<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    options: CallOptions = {},
  ): Promise<Output<Name>> {
    work(runDueWork);
    return work(context =>
      answer(context, name, input, options),
    ) as Output<Name>;
  }

  return {
    api: {call},
    db,
    mails,
    load: rows => void Object.assign(db, createStore(rows, now)),
    runDueWork: () => work(runDueWork),
    watch: (token, listener) =>
      pushed.subscribe(row => {
        if (db.sessions.has({token, userId: row.userId})) {
          const sent = overTheWire(describeNotification(db, row));
          listener(notificationSchema.parse(sent));
        }
      }),
  };
}
