import {zodResolver} from '@hookform/resolvers/zod';
import {linkCodeSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Sheet} from '../../components/sheets/Sheet';
import {Text} from '../../components/Text';
import {useOpenLink} from '../../hooks/inviting/links';
import {useIsOffline} from '../../store/connection';
import {problemText} from '../../utils/problemText';
import {FormTextField} from '../shared/FormTextField';
import {WriteButton} from '../shared/WriteButton';

const codeFormSchema = z.object({code: linkCodeSchema});

interface EnterCodeSheetProps {
  open: boolean;
  onClose(): void;
  /** Called once the code has been taken and the sheet has gone. */
  onOpened(eventId: string): void;
}

export function EnterCodeSheet({
  onOpened,
  ...sheet
}: EnterCodeSheetProps): ReactElement {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const openLink = useOpenLink();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: {code: ''},
  });
  const submit = form.handleSubmit(({code}) =>
    openLink.mutate(code, {
      onSuccess: sheet.onClose,
      onError: error => form.setError('code', {message: problemText(error)}),
    }),
  );
  const finish = (): void => {
    if (openLink.data) {
      onOpened(openLink.data.eventId);
      openLink.reset();
      form.reset();
    }
  };

  return (
    <Sheet title={t('inviting.code.enter')} onClosed={finish} {...sheet}>
      <Text tone="quiet">{t('inviting.code.message')}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('inviting.code.label')}
        placeholder={t('inviting.code.placeholder')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={isOffline || openLink.isPending ? undefined : submit}
      />
      <WriteButton
        label={t('inviting.code.open')}
        loading={openLink.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
