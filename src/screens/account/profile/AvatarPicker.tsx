import {limits} from '@turnout/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {Card} from '../../../components/content/Card';
import {Avatar} from '../../../components/people/Avatar';

/** Below this width the faces shrink, so that six still fit in a row. */
const ROOMY_WIDTH = 375;

interface AvatarChoiceProps {
  avatarId: number;
  isChosen: boolean;
  onChoose(avatarId: number): void;
}

const AvatarChoice = memo(function AvatarChoice({
  avatarId,
  isChosen,
  onChoose,
}: AvatarChoiceProps): ReactElement {
  const {t} = useTranslation();
  const size = useWindowDimensions().width < ROOMY_WIDTH ? 38 : 45;

  return (
    <Tappable
      role="radio"
      aria-label={t('account.profile.avatar', {avatarId})}
      aria-checked={isChosen}
      onPress={() => onChoose(avatarId)}
      className="w-[16.66%] items-center rounded-full">
      <View
        className={`rounded-full border-[3px] p-0.5 ${isChosen ? 'border-ink' : 'border-transparent'}`}>
        <Avatar avatarId={avatarId} size={size} />
      </View>
    </Tappable>
  );
});

interface AvatarPickerProps {
  value: number;
  onChange(avatarId: number): void;
}

export function AvatarPicker({
  value,
  onChange,
}: AvatarPickerProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Card
      role="radiogroup"
      aria-label={t('account.profile.avatars')}
      padding="none"
      className="flex-row flex-wrap p-1.5 roomy:p-2.5">
      {Array.from({length: limits.avatars}, (_, avatarId) => (
        <AvatarChoice
          key={avatarId}
          avatarId={avatarId}
          isChosen={avatarId === value}
          onChoose={onChange}
        />
      ))}
    </Card>
  );
}
