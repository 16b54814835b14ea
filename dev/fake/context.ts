import type {
  AppConfig,
  EndpointName,
  Output,
  ParsedInput,
  PublicEndpointName,
} from '@turnout/contract';
import type {Sendable} from '../../server/src/http/Route';
import type {Row, Store} from './store';

export interface FakeMail {
  to: string;
  subject: string;
  text: string;
}

export interface Context {
  db: Store;
  now: Date;
  publicUrl: string;
  config: AppConfig;
  mail(mail: FakeMail): void;
  push(notification: Row<'notifications'>): void;
}

export interface UserContext extends Context {
  user: Row<'users'>;
  userId: string;
  token: string;
}

/** May hold more than the contract names: its schema strips the rest. */
export type Reply<Name extends EndpointName> = Sendable<Output<Name>>;

/** Nothing rolls back, so a handler refuses before it changes anything. */
export type Handlers = {
  [Name in EndpointName]: (
    context: Name extends PublicEndpointName ? Context : UserContext,
    input: ParsedInput<Name>,
  ) => Reply<Name>;
};
