import {zodResolver} from '@hookform/resolvers/zod';
import {limits, reportReasons, reportSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {InfoRow} from '../../components/content/InfoRow';
import {Notice} from '../../components/feedback/Notice';
import {showToast} from '../../components/feedback/showToast';
import {CheckMark} from '../../components/forms/CheckMark';
import {Field} from '../../components/forms/Field';
import {Sheet} from '../../components/sheets/Sheet';
import {Text} from '../../components/Text';
import {useReport, type ReportSubject} from '../../hooks/people';
import {problemText} from '../../utils/problemText';
import {FormTextField} from '../shared/FormTextField';
import {WriteButton} from '../shared/WriteButton';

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
  const report = useReport(subject);
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: {note: ''},
  });
  const {field, fieldState} = useController({control, name: 'reason'});
  const onSuccess = (): void => {
    sheet.onClose();
    reset();
    showToast({title: t('people.report.done')});
  };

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
            <InfoRow
              key={reason}
              role="radio"
              aria-checked={reason === field.value}
              title={t(`people.report.reasons.${reason}`)}
              trailing={<CheckMark checked={reason === field.value} />}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </Card>
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('people.report.note')}
        limit={limits.reportNote.max}
        multiline
      />
      {report.error && (
        <Notice tone="error" message={problemText(report.error)} />
      )}
      <WriteButton
        label={t('people.report.send')}
        loading={report.isPending}
        onPress={handleSubmit(body => report.mutate(body, {onSuccess}))}
      />
    </Sheet>
  );
}
