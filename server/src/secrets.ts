import {createHash, randomBytes} from 'node:crypto';
import {codeFrom, codeLength} from '@turnout/contract';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A code for people to type: an invite link's, or a voucher's. */
export function randomCode(): string {
  return codeFrom(randomBytes(codeLength));
}

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
