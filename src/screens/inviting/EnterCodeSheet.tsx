import {zodResolver} from '@hookform/resolvers/zod';
import {linkCodeSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Sheet} from '../../components/sheets/Sheet';
import {Text} from '../../components/Text';
import {useOpenLink} from '../../hooks/inviting/links';
import {FormTextField} from '../shared/FormTextField';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';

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
  const openLink = useOpenLink();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: {code: ''},
  });
  const submit = useSubmit(form, openLink, sheet.onClose);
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
        onSubmitEditing={submit.send}
      />
      <SubmitButton submit={submit} label={t('inviting.code.open')} />
    </Sheet>
  );
}
