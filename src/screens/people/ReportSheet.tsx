import {zodResolver} from '@hookform/resolvers/zod';
import {limits, reportReasons, reportSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {showToast} from '../../components/feedback/showToast';
import {Field} from '../../components/forms/Field';
import {RadioRow} from '../../components/forms/RadioRow';
import {Sheet} from '../../components/sheets/Sheet';
import {Text} from '../../components/Text';
import {useReport, type ReportSubject} from '../../hooks/people';
import {FormTextField} from '../shared/FormTextField';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';

interface ReportSheetProps {
  subject: ReportSubject;
  open: boolean;
  onClose(): void;
}

/** Closing it keeps the report, until that has been sent. */
export function ReportSheet({
  subject,
  ...sheet
}: ReportSheetProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: {note: ''},
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'reason',
  });
  const submit = useSubmit(form, useReport(subject), () => {
    sheet.onClose();
    form.reset();
    showToast({title: t('people.report.done')});
  });

  return (
    <Sheet title={t(`people.report.title.${subject.kind}`)} {...sheet}>
      <Text tone="quiet">{t('people.report.message')}</Text>
      <Field
        label={t('people.report.reason')}
        error={fieldState.error && t('people.report.reasonMissing')}>
        <Card
          padding="rows"
          role="radiogroup"
          aria-label={t('people.report.reason')}>
          {reportReasons.map(reason => (
            <RadioRow
              key={reason}
              checked={reason === field.value}
              title={t(`people.report.reasons.${reason}`)}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </Card>
      </Field>
      <FormTextField
        control={form.control}
        name="note"
        label={t('people.report.note')}
        limit={limits.reportNote.max}
        multiline
      />
      <SubmitButton submit={submit} label={t('people.report.send')} />
    </Sheet>
  );
}
