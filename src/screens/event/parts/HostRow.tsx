import {useNavigation} from '@react-navigation/native';
import type {Attendee, EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubCrest} from '../../../components/artwork/ClubCrest';
import {InfoRow} from '../../../components/content/InfoRow';
import {Avatar} from '../../../components/people/Avatar';
import {useMe} from '../../../hooks/useMe';

interface HostRowProps {
  event: EventDetail;
  onOpenPerson(person: Attendee): void;
}

export function HostRow({event, onOpenPerson}: HostRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const {hostUser, hostClubId: clubId, hostClubName: name} = event;

  if (clubId && name) {
    return (
      <InfoRow
        leading={<ClubCrest club={{id: clubId, name}} size={42} />}
        title={t('event.facts.hostedBy', {name})}
        subtitle={t('event.facts.club')}
        onPress={() => navigation.navigate('Club', {clubId})}
      />
    );
  }
  if (!hostUser) {
    return (
      <InfoRow
        leading={<Avatar avatarId={null} />}
        title={t('event.facts.formerMember')}
        subtitle={t('event.facts.host')}
      />
    );
  }
  const isMe = hostUser.id === me.id;
  return (
    <InfoRow
      leading={<Avatar avatarId={hostUser.avatarId} />}
      title={
        isMe
          ? t('event.facts.hostedByYou')
          : t('event.facts.hostedBy', {name: hostUser.displayName})
      }
      subtitle={t('common.level', {level: hostUser.level})}
      onPress={
        isMe ? undefined : () => onOpenPerson({...hostUser, state: null})
      }
    />
  );
}
