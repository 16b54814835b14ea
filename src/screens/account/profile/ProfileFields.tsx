import {limits} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {CheckCircleIcon} from '../../../components/icons/icons';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {usePostalPlace} from '../../../hooks/account/profile';
import {FormTextField} from '../../shared/FormTextField';
import {AvatarPicker} from './AvatarPicker';
import type {ProfileForm} from './useProfileForm';

function KnownPlace({
  control,
}: Pick<ProfileForm, 'control'>): ReactElement | null {
  const match = usePostalPlace(
    useWatch({control, name: 'homePostalCode'}) ?? '',
  );

  return (
    match && (
      <>
        <Text
          variant="caption"
          tone="quiet"
          numberOfLines={1}
          className="max-w-32">
          {match.place}
        </Text>
        <Icon icon={CheckCircleIcon} color="success" />
      </>
    )
  );
}

interface ProfileFieldsProps {
  form: ProfileForm;
  title: string;
  subtitle: string;
  onSubmit(): void;
}

export function ProfileFields({
  form,
  title,
  subtitle,
  onSubmit,
}: ProfileFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {control} = form;
  const avatar = useController({control, name: 'avatarId'}).field;

  return (
    <View className="gap-4">
      <View className="items-center">
        <Avatar ring avatarId={avatar.value} size={104} />
        <Text
          role="heading"
          variant="title"
          className="mt-1 max-w-full text-center">
          {title}
        </Text>
        <Text variant="caption" tone="quiet" className="text-center">
          {subtitle}
        </Text>
      </View>
      <AvatarPicker value={avatar.value} onChange={avatar.onChange} />
      <View>
        <FormTextField
          control={control}
          name="displayName"
          label={t('account.profile.displayName')}
          limit={limits.displayName.max}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('homePostalCode')}
        />
        <FormTextField
          control={control}
          name="homePostalCode"
          label={t('account.profile.postalCode')}
          hint={t('account.profile.postalHint')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          enterKeyHint="done"
          trailing={<KnownPlace control={control} />}
          onSubmitEditing={onSubmit}
        />
      </View>
    </View>
  );
}
