import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
}

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** A local SMTP server that keeps what it is sent. */
export async function openInbox(port = 0): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(mail => {
        mails.push({
          to: envelope.rcptTo.map(({address}) => address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          headers: Object.fromEntries(
            mail.headerLines.map(({key, line}) => [key, line]),
          ),
        });
        done();
      }, done);
    },
  });
  // A sender that is stopped mid-conversation is no fault of the inbox.
  smtp.on('error', () => {});

  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
