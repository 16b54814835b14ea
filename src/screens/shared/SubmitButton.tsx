import type {ReactElement} from 'react';
import type {ButtonProps} from '../../components/buttons/Button';
import {ProblemNotice} from './ProblemNotice';
import type {Submit} from './useSubmit';
import {WriteButton} from './WriteButton';

export function SubmitButton({
  submit,
  ...button
}: ButtonProps & {submit: Submit}): ReactElement {
  const {failure, isPending, send} = submit;

  return (
    <>
      <ProblemNotice
        problem={failure}
        onRetry={failure?.code === 'timed_out' ? send : undefined}
      />
      <WriteButton loading={isPending} onPress={send} {...button} />
    </>
  );
}
