import {useNavigation} from '@react-navigation/native';
import {inviteProblem, type EventDetail} from '@turnout/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {InviteIcon} from '../../../components/icons/icons';
import {useNow} from '../../../hooks/useNow';

interface ActionRowProps {
  event: EventDetail;
  /** Makes Invite the main button, for when the other one is a way out. */
  leadsWithInvite?: boolean;
  children?: ReactNode;
}

/** A button, beside Invite for those who may invite. */
export function ActionRow({
  event,
  leadsWithInvite = false,
  children,
}: ActionRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mayInvite = !inviteProblem(event, event.organizer !== null, useNow());

  const invite = mayInvite && (
    <Button
      label={t('event.invite')}
      icon={InviteIcon}
      variant={leadsWithInvite ? 'primary' : 'outline'}
      className="grow"
      onPress={() => navigation.navigate('Invite', {eventId: event.id})}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {invite}
      {children ? (
        <View className={leadsWithInvite ? 'grow' : 'grow-[99]'}>
          {children}
        </View>
      ) : null}
    </View>
  );
}
