import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {ProblemNotice} from '../../shared/ProblemNotice';
import {WriteButton} from '../../shared/WriteButton';
import type {FormPartProps} from './useEventForm';

interface FormFooterProps extends FormPartProps {
  label: string;
  note: ReactNode;
}

export function FormFooter({
  state,
  label,
  note,
}: FormFooterProps): ReactElement {
  const {t} = useTranslation();
  const {refusal} = state;
  const {errors, isSubmitted} = state.form.formState;

  const status = (): ReactNode => {
    if (refusal && !refusal.fields) {
      return <ProblemNotice problem={refusal} />;
    }
    // The field at fault may have scrolled out of sight.
    if (isSubmitted && (refusal || Object.keys(errors).length > 0)) {
      return (
        <Text variant="caption" tone="danger" className="text-center">
          {t('hosting.form.notSaved')}
        </Text>
      );
    }
    return note;
  };

  return (
    <>
      {status()}
      <WriteButton
        label={refusal?.code === 'timed_out' ? t('common.retry') : label}
        loading={state.isSaving}
        onPress={state.submit}
      />
    </>
  );
}
