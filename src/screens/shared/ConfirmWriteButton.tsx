import type {UseMutationResult} from '@tanstack/react-query';
import type {ApiError} from '@turnout/contract';
import {useState, type ComponentProps, type ReactElement} from 'react';
import type {ButtonProps} from '../../components/buttons/Button';
import {ConfirmWriteSheet} from './ConfirmWriteSheet';
import {WriteButton} from './WriteButton';

interface ConfirmWriteButtonProps<Result> extends ButtonProps {
  write: UseMutationResult<Result, ApiError, void>;
  question: Pick<
    ComponentProps<typeof ConfirmWriteSheet>,
    'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'destructive'
  >;
}

/** A button whose write is sent once its question has been answered. */
export function ConfirmWriteButton<Result>({
  write,
  question,
  ...button
}: ConfirmWriteButtonProps<Result>): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  return (
    <>
      <WriteButton {...button} onPress={() => setAsking(true)} />
      <ConfirmWriteSheet
        {...question}
        open={isAsking}
        write={write}
        onConfirm={() => write.mutate(undefined, {onSuccess: close})}
        onClose={close}
      />
    </>
  );
}
