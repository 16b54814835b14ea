import type {UseMutationResult} from '@tanstack/react-query';
import type {ApiError} from '@turnout/contract';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {useIsOffline} from '../../store/connection';
import {problemText} from '../../utils/problemText';

export interface Submit {
  send(): void;
  isPending: boolean;
  /** A refusal that belongs to no field. */
  failure: ApiError | null;
}

/** Puts a refusal beside the fields it names, or else on the form as `root`. */
function showOnForm<Values extends FieldValues, Parsed>(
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
    form.setError('root', {type: error.code});
  }
}

/** Sends a valid form through a write, and shows a refusal on the form. */
export function useSubmit<
  Values extends FieldValues,
  Variables,
  Parsed extends Variables,
  Result,
>(
  form: UseFormReturn<Values, unknown, Parsed>,
  write: UseMutationResult<Result, ApiError, Variables>,
  onSuccess?: (values: Parsed) => void,
): Submit {
  const isOffline = useIsOffline();
  const submit = form.handleSubmit(values =>
    write.mutate(values, {
      onSuccess: () => onSuccess?.(values),
      onError: error => showOnForm(form, error),
    }),
  );

  return {
    send() {
      // The keyboard's Enter gets here even while the button is disabled.
      if (!isOffline && !write.isPending) {
        void submit();
      }
    },
    isPending: write.isPending,
    failure: form.formState.errors.root ? write.error : null,
  };
}
