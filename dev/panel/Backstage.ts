import type {ReceivedMail} from '../server/inbox';

export type Mail = Pick<ReceivedMail, 'to' | 'subject' | 'text'>;

/** What the dev server and the fake both offer beyond the API. */
export interface Backstage {
  /** Resolves once the work then due is done. */
  moveClock(now: Date): Promise<void>;
  /** Oldest first. */
  readMail(): Promise<Mail[]>;
}
