import {zodResolver} from '@hookform/resolvers/zod';
import {passwordCheckSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {InfoRow} from '../../components/content/InfoRow';
import {showToast} from '../../components/feedback/showToast';
import {
  CalendarIcon,
  PeopleIcon,
  PersonIcon,
} from '../../components/icons/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {Text} from '../../components/Text';
import {useDeleteAccount} from '../../hooks/account/exit';
import type {ScreenProps} from '../../navigation/routes';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';
import {PasswordField} from './PasswordField';

const consequences = [
  {key: 'profile', icon: PersonIcon},
  {key: 'events', icon: CalendarIcon},
  {key: 'others', icon: PeopleIcon},
] as const;

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordCheckSchema),
    defaultValues: {password: ''},
  });
  const deletion = useDeleteAccount(() =>
    showToast({title: t('account.delete.done')}),
  );
  const submit = useSubmit(form, deletion);

  return (
    <StackScreen
      title={t('account.delete.title')}
      glow="pink"
      onBack={navigation.goBack}
      footer={
        <SubmitButton
          submit={submit}
          variant="danger"
          label={t('account.delete.submit')}
        />
      }>
      <Text variant="heading">{t('account.delete.warning')}</Text>
      <Card padding="rows">
        {consequences.map(({key, icon}) => (
          <InfoRow
            key={key}
            icon={icon}
            title={t(`account.delete.${key}.title`)}
            subtitle={t(`account.delete.${key}.detail`)}
          />
        ))}
      </Card>
      <PasswordField
        control={form.control}
        name="password"
        kind="current"
        className="pt-2"
        label={t('account.password')}
        hint={t('account.delete.passwordHint')}
        enterKeyHint="done"
      />
    </StackScreen>
  );
}
