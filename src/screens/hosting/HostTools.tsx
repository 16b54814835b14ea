import {useNavigation} from '@react-navigation/native';
import {holdsSeat, phaseOf, type EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {InfoRow} from '../../components/content/InfoRow';
import {SectionHeader} from '../../components/content/SectionHeader';
import {CheckInIcon, MailIcon} from '../../components/icons/icons';
import {useNow} from '../../hooks/useNow';
import {HostActions} from './tools/HostActions';
import {InfluenceRow} from './tools/InfluenceRow';
import {InviteOffer} from './tools/InviteOffer';

/** What the organizer can see and do on an event's screen. */
export function HostTools({event}: {event: EventDetail}): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const phase = phaseOf(event, useNow());
  const {id: eventId, organizer} = event;
  if (!organizer || phase === 'cancelled') {
    return null;
  }
  const isOver = phase === 'ended';
  const ownSeats = Number(holdsSeat(event.myRegistration?.state ?? null));

  return (
    <>
      {!isOver && event.registeredCount === ownSeats && (
        <InviteOffer event={event} />
      )}
      <Card padding="rows">
        <SectionHeader title={t('hosting.tools.title')} className="py-1.5" />
        {!isOver && (
          <HostActions event={event} canCancel={phase === 'upcoming'} />
        )}
        <InfoRow
          icon={CheckInIcon}
          title={t('hosting.tools.checkedIn', {
            count: organizer.checkedInCount,
          })}
          subtitle={
            isOver
              ? undefined
              : t('hosting.tools.waiting', {count: event.waitingCount})
          }
          onPress={() => navigate('Attendees', {eventId})}
        />
        <InfoRow
          icon={MailIcon}
          title={t('hosting.tools.answers')}
          subtitle={t('hosting.tools.answersHint')}
          onPress={() => navigate('Invite', {eventId, show: 'answers'})}
        />
        {event.hostUserId && <InfluenceRow event={event} {...organizer} />}
      </Card>
    </>
  );
}
