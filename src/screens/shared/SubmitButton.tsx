import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import type {Submit} from './useSubmit';
import {WriteButton} from './WriteButton';

export function SubmitButton({
  submit,
  ...button
}: ButtonProps & {submit: Submit}): ReactElement {
  const {t} = useTranslation();
  const retry = {label: t('common.retry'), onPress: submit.send};

  return (
    <>
      {submit.failure ? (
        <Notice
          tone="error"
          message={submit.failure}
          action={submit.canRetry ? retry : undefined}
        />
      ) : null}
      <WriteButton
        loading={submit.isPending}
        onPress={submit.send}
        {...button}
      />
    </>
  );
}
