import type {
  EndpointName,
  Output,
  ParsedInput,
  PublicEndpointName,
} from '@turnout/contract';
import type {UserContext, VisitorContext} from '../context';
import type {JsonText} from '../db/prepared';

/** A value that becomes `Json` when serialised: a Date may stand for text. */
export type Sendable<Json> = Json extends object
  ? {[Key in keyof Json]: Sendable<Json[Key]>}
  : Json | (string extends Json ? Date : never);

export type Reply<Name extends EndpointName> =
  Sendable<Output<Name>> | JsonText;

type ContextOf<Name extends EndpointName> = Name extends PublicEndpointName
  ? VisitorContext
  : UserContext;

type UseCase<Name extends EndpointName, Result> = (
  context: ContextOf<Name>,
  input: ParsedInput<Name>,
) => Promise<Result>;

/**
 * A write that yields an id, and the read that turns the id into the reply.
 * Only the id is kept for retries, so no name outlives its account there.
 */
interface WriteThenRead<Name extends EndpointName> {
  run: UseCase<Name, string>;
  read(context: UserContext, id: string): Promise<Reply<Name>>;
}

/** A signed-in write runs in a transaction that the HTTP layer opens. */
export type Routes = {
  [Name in EndpointName]: UseCase<Name, Reply<Name>> | WriteThenRead<Name>;
};
