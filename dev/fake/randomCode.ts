import {codeFrom, codeLength} from '@turnout/contract';

export function randomCode(): string {
  return codeFrom(crypto.getRandomValues(new Uint8Array(codeLength)));
}
