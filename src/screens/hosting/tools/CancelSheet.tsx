import {zodResolver} from '@hookform/resolvers/zod';
import {cancellationSchema, limits} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCancelEvent} from '../../../hooks/hosting';
import {ConfirmWriteSheet} from '../../shared/ConfirmWriteSheet';
import {FormTextField} from '../../shared/FormTextField';
import {ScopeChoice} from '../ScopeChoice';
import type {EventSheetProps} from './EventSheetProps';

export function CancelSheet({event, ...sheet}: EventSheetProps): ReactElement {
  const {t} = useTranslation();
  const cancel = useCancelEvent(event.id);
  const form = useForm({resolver: zodResolver(cancellationSchema)});
  const scope = form.watch('scope') ?? 'this';
  const count = scope === 'following' ? event.laterDates + 1 : 1;

  return (
    <ConfirmWriteSheet
      destructive
      title={t('hosting.cancel.title')}
      message={t('hosting.cancel.message')}
      confirmLabel={t('hosting.cancel.confirm', {count})}
      cancelLabel={t('hosting.cancel.keep')}
      write={cancel}
      onConfirm={form.handleSubmit(body => cancel.mutate(body))}
      {...sheet}>
      <ScopeChoice
        laterDates={event.laterDates}
        value={scope}
        onChange={chosen => form.setValue('scope', chosen)}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('hosting.cancel.reason')}
        placeholder={t('hosting.cancel.placeholder')}
        limit={limits.cancelReason.max}
        className="-mb-3"
      />
    </ConfirmWriteSheet>
  );
}
