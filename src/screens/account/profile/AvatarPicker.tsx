import {limits} from '@turnout/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {Card} from '../../../components/content/Card';
import {Avatar} from '../../../components/people/Avatar';

/** Below this width, six to a row would be too small for a thumb. */
const ROOM_FOR_SIX = 360;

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
  const column =
    useWindowDimensions().width < ROOM_FOR_SIX ? 'w-1/4' : 'w-[16.66%]';

  return (
    <Tappable
      role="radio"
      aria-label={t('account.profile.avatar', {avatarId})}
      aria-checked={isChosen}
      onPress={() => onChoose(avatarId)}
      className={`items-center rounded-full ${column}`}>
      <View
        className={`rounded-full border-[3px] p-0.5 ${isChosen ? 'border-ink' : 'border-transparent'}`}>
        <Avatar avatarId={avatarId} size={45} />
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
      className="flex-row flex-wrap p-2.5">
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
