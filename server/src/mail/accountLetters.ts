import {limits} from '@turnout/contract';
import {
  confirmationDays,
  issueConfirmationToken,
  revokeConfirmationToken,
} from '../accounts/confirmation';
import {issueResetCode, revokeResetCode} from '../accounts/resetPassword';
import type {Context} from '../context';
import {confirmPath} from '../pages/paths';
import type {Letter} from './Letter';

// Anyone can have these sent to any address, so they hold no text of a user's.

export async function confirmationLetter(
  context: Context,
  userId: string,
): Promise<Letter> {
  const token = await issueConfirmationToken(context, userId);
  return {
    subject: 'Confirm your e-mail for Turnout',
    heading: 'Confirm your e-mail',
    lead: 'Then we can tell you about invitations, new times and cancellations, even while the app is closed.',
    action: {
      label: 'Confirm my e-mail',
      url: context.settings.PUBLIC_URL + confirmPath(token),
    },
    footnote: `The link works for ${confirmationDays} days. If you didn’t sign up for Turnout, you can ignore this mail.`,
    revoke: () => revokeConfirmationToken(context, token),
  };
}

export async function resetLetter(
  context: Context,
  userId: string,
): Promise<Letter> {
  const code = await issueResetCode(context, userId);
  return {
    subject: 'Your Turnout password reset code',
    heading: 'Reset your password',
    lead: `Enter this code in Turnout. It works once, for ${limits.resetCodeMin} minutes.`,
    code,
    footnote:
      'If you didn’t ask for a code, you can ignore this mail. Your password stays as it is.',
    revoke: () => revokeResetCode(context, userId, code),
  };
}
