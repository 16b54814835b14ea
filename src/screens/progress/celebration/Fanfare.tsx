import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Glow, type GlowProps} from '../../../components/artwork/Glow';
import type {Action} from '../../../components/buttons/Action';
import {Button} from '../../../components/buttons/Button';
import {Celebration} from '../../../components/feedback/Celebration';
import {Text} from '../../../components/Text';

interface FanfareProps {
  picture: ReactElement;
  glow: GlowProps['color'];
  headline: string;
  message: string;
  action: Action;
  onClose(): void;
}

export function Fanfare({
  picture,
  glow,
  headline,
  message,
  action,
  onClose,
}: FanfareProps): ReactElement {
  const {t} = useTranslation();
  const follow = (): void => {
    onClose();
    action.onPress();
  };

  return (
    <View className="gap-2">
      <View className="h-52 w-64 items-center justify-center self-center">
        <Glow color={glow} from="center" strength={0.7} />
        {picture}
      </View>
      <Text variant="title" className="text-center">
        {headline}
      </Text>
      <Text tone="quiet" className="mb-3 text-center">
        {message}
      </Text>
      <Button variant="lime" label={action.label} onPress={follow} />
      <Button
        variant="outline"
        label={t('progress.celebration.later')}
        onPress={onClose}
      />
      <Celebration />
    </View>
  );
}
