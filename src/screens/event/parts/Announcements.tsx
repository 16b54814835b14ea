import type {EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {MegaphoneIcon} from '../../../components/icons/icons';
import {IconTile} from '../../../components/icons/IconTile';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {formatStart} from '../../../utils/formatTime';

export function Announcements({
  event: {announcements, venue},
}: {
  event: EventDetail;
}): ReactElement | null {
  const {t} = useTranslation();
  const now = useNow();

  if (announcements.length === 0) {
    return null;
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <IconTile round icon={MegaphoneIcon} fill="violet" size={28} />
        <Text role="heading" aria-level={2} variant="label">
          {t('event.announcements')}
        </Text>
      </View>
      {announcements.map(({id, text, createdAt}) => (
        <View key={id} className="gap-0.5 rounded-field bg-page p-3">
          <Text selectable>{text}</Text>
          <Text variant="caption" tone="quiet">
            {formatStart(createdAt, venue.timeZone, now)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
