import {
  createTransport,
  type NodemailerError,
  type Transporter,
} from 'nodemailer';
import type {Context} from '../context';
import type {Settings} from '../settings';
import {jobExpirySeconds, type Jobs} from '../work/JobQueue';
import type {Letter} from './Letter';
import {letterHtml} from './letterHtml';
import {letterText} from './letterText';
import {findRecipient, writeLetter} from './writeLetter';

const connectTimeoutMs = 10_000;
// A send that outlived its job would be made again by another server.
const sendTimeoutMs = (jobExpirySeconds / 2) * 1000;

/** Any other refusal, a wrong SMTP password too, can pass or be put right. */
function isBadMailbox({command, responseCode = 0}: NodemailerError): boolean {
  return command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode);
}

function headersOf({unsubscribeUrl}: Letter): Record<string, string> {
  return {
    'Auto-Submitted': 'auto-generated',
    ...(unsubscribeUrl && {
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    }),
  };
}

export class Mailer {
  private readonly smtp: Transporter;

  constructor(private readonly settings: Settings) {
    this.smtp = createTransport({
      url: settings.SMTP_URL,
      pool: true,
      // Retrying is the job queue's work.
      maxRequeues: 0,
      connectionTimeout: connectTimeoutMs,
      greetingTimeout: connectTimeoutMs,
    });
  }

  /** Rejects if the job is worth another try. */
  async deliver(context: Context, job: Jobs['mail']): Promise<void> {
    const user = await findRecipient(context, job.userId);
    const letter = user && (await writeLetter(context, user, job));
    if (!letter) {
      return;
    }
    await this.send(user.email, letter).catch(async (err: NodemailerError) => {
      await letter.revoke?.();
      if (!isBadMailbox(err)) {
        throw err;
      }
      context.log.warn({err, userId: user.id}, 'mailbox refused mail');
    });
  }

  close(): void {
    this.smtp.close();
  }

  private async send(to: string, letter: Letter): Promise<void> {
    const {subject, unsubscribeUrl} = letter;
    await this.smtp.sendMail({
      from: this.settings.MAIL_FROM,
      to,
      subject,
      text: letterText(letter),
      html: letterHtml(letter, this.settings.PUBLIC_URL),
      list: unsubscribeUrl ? {unsubscribe: unsubscribeUrl} : undefined,
      headers: headersOf(letter),
      signal: AbortSignal.timeout(sendTimeoutMs),
    });
  }
}
