import {isProblemCode, type ApiError, type Problem} from '@turnout/contract';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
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

/** Puts a refusal beside the fields it names, or else on the form as `root`. */
export function showOnForm<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  error: ApiError,
): void {
  const named = Object.entries(error.fields ?? {}).filter(
    ([field]) => field in form.getValues(),
  );
  for (const [field, sentence] of named) {
    const message =
      error.code === 'invalid_input' ? sentence : problemText(error);
    form.setError(field as Path<Values>, {message}, {shouldFocus: true});
  }
  if (named.length === 0) {
    form.setError('root', {message: problemText(error)});
  }
}
