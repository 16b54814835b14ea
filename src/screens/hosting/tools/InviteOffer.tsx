import {useNavigation} from '@react-navigation/native';
import type {EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Glow} from '../../../components/artwork/Glow';
import {Illustration} from '../../../components/artwork/Illustration';
import {Card} from '../../../components/content/Card';
import {InviteIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {WriteButton} from '../../shared/WriteButton';

export function InviteOffer({event}: {event: EventDetail}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <Card className="flex-row items-center gap-2 overflow-hidden">
      <Glow color="violet" from="topRight" />
      <View className="flex-1 items-start">
        <Text variant="subheading">{t('hosting.offer.title')}</Text>
        <Text variant="caption" tone="quiet">
          {t(event.inviteOnly ? 'hosting.offer.private' : 'hosting.offer.open')}
        </Text>
        <WriteButton
          size="small"
          icon={InviteIcon}
          label={t('inviting.title')}
          className="-mb-1 mt-1.5"
          onPress={() => navigate('Invite', {eventId: event.id})}
        />
      </View>
      <Illustration name="invitations" width={104} />
    </Card>
  );
}
