import type {UseMutationResult} from '@tanstack/react-query';
import type {ApiError} from '@turnout/contract';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useIsOffline} from '../../store/connection';
import {showOnForm} from '../../utils/problemText';

export interface Submit {
  send(): void;
  isPending: boolean;
  /** A refusal that belongs to no field. */
  failure: string | undefined;
  canRetry: boolean;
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
    failure: form.formState.errors.root?.message,
    canRetry: write.error?.code === 'timed_out',
  };
}
