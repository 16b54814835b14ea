import {isProblemCode, type Problem} from '@turnout/contract';
import {i18n} from '../../translations';

/** A rule's or the API's refusal, in the reader's language. */
export function problemText({code, details}: Problem): string {
  return i18n.t(`problems.${code}`, {replace: details});
}

/** A form's schema reports a problem code; anything else is text already. */
export function fieldErrorText(
  message: string | undefined,
): string | undefined {
  return message && isProblemCode(message)
    ? problemText({code: message})
    : message;
}
