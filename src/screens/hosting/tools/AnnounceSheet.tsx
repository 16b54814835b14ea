import {zodResolver} from '@hookform/resolvers/zod';
import {announcementDraftSchema, limits} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/showToast';
import {SendIcon} from '../../../components/icons/icons';
import {Sheet} from '../../../components/sheets/Sheet';
import {Text} from '../../../components/Text';
import {useAnnounce} from '../../../hooks/hosting';
import {DraftGuard} from '../../shared/DraftGuard';
import {FormTextField} from '../../shared/FormTextField';
import {SubmitButton} from '../../shared/SubmitButton';
import {useSubmit} from '../../shared/useSubmit';
import type {EventSheetProps} from './EventSheetProps';

/** Closing it keeps the text, until that has been sent. */
export function AnnounceSheet({
  event,
  ...sheet
}: EventSheetProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(announcementDraftSchema),
    defaultValues: {text: ''},
  });
  const submit = useSubmit(form, useAnnounce(event.id), () => {
    sheet.onClose();
    form.reset();
    showToast({title: t('hosting.announce.done')});
  });

  return (
    <>
      <Sheet title={t('hosting.announce.title')} {...sheet}>
        <Text tone="quiet">{t('hosting.announce.message')}</Text>
        <FormTextField
          control={form.control}
          name="text"
          label={t('hosting.announce.label')}
          placeholder={t('hosting.announce.placeholder')}
          limit={limits.announcement.max}
          multiline
        />
        <SubmitButton
          submit={submit}
          icon={SendIcon}
          label={t('hosting.announce.send')}
        />
      </Sheet>
      <DraftGuard active={form.formState.isDirty} />
    </>
  );
}
