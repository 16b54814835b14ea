import {html} from '@remix-run/html-template';
import {confirmationDays} from '../accounts/confirmation';
import {messagePage} from './messagePage';

const eventMail =
  'invitations, new times, cancellations and waiting-list spots';

export const mailPages = {
  confirmed: messagePage({
    picture: 'invitations',
    title: 'Your e-mail is confirmed',
    text: `We can now write to you about ${eventMail}.`,
  }),
  confirmationExpired: messagePage({
    picture: 'gone',
    title: 'This link has expired',
    text: `A link works for ${confirmationDays} days. You can send yourself a new one from My activities.`,
  }),
  askToUnsubscribe: messagePage({
    picture: 'invitations',
    title: 'Turn off event mail?',
    text: `You will then see ${eventMail} only when you open the app.`,
    action: html`<form method="post">
        <button class="button">Unsubscribe</button>
      </form>
      <a class="button outline" href="/">Keep it on</a>`,
  }),
  unsubscribed: messagePage({
    picture: 'notifications',
    title: 'Event mail is off',
    text: 'You are unsubscribed. You can turn it back on in your profile.',
  }),
  noSubscriber: messagePage({
    picture: 'search',
    title: 'We can’t find this account',
    text: 'Check that you have the whole link, or turn event mail off in your profile. A deleted account gets no mail.',
  }),
};
