import {zodResolver} from '@hookform/resolvers/zod';
import {announcementDraftSchema, limits} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/showToast';
import {SendIcon} from '../../../components/icons/icons';
import {Sheet} from '../../../components/sheets/Sheet';
import {Text} from '../../../components/Text';
import {useAnnounce} from '../../../hooks/hosting';
import {problemText} from '../../../utils/problemText';
import {DraftGuard} from '../../shared/DraftGuard';
import {FormTextField} from '../../shared/FormTextField';
import {WriteButton} from '../../shared/WriteButton';
import type {EventSheetProps} from './EventSheetProps';

/** Closing it keeps the text, until that has been sent. */
export function AnnounceSheet({
  event,
  ...sheet
}: EventSheetProps): ReactElement {
  const {t} = useTranslation();
  const announce = useAnnounce(event.id);
  const form = useForm({
    resolver: zodResolver(announcementDraftSchema),
    defaultValues: {text: ''},
  });
  const onSuccess = (): void => {
    sheet.onClose();
    form.reset();
    showToast({title: t('hosting.announce.done'), tone: 'success'});
  };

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
        {announce.error && (
          <Notice tone="error" message={problemText(announce.error)} />
        )}
        <WriteButton
          icon={SendIcon}
          label={t('hosting.announce.send')}
          loading={announce.isPending}
          onPress={form.handleSubmit(body =>
            announce.mutate(body, {onSuccess}),
          )}
        />
      </Sheet>
      <DraftGuard active={form.formState.isDirty} />
    </>
  );
}
