import {useNavigation} from '@react-navigation/native';
import {
  phaseOf,
  userCategories,
  type EventSummary,
  type Venue,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/buttons/Button';
import {RepeatIcon} from '../../components/icons/icons';
import {useNow} from '../../hooks/useNow';
import {WriteButton} from '../shared/WriteButton';

type PlayedEvent = EventSummary & {venue: Pick<Venue, 'allowsUserEvents'>};

export function canPlayAgain(event: PlayedEvent, now: Date): boolean {
  return (
    phaseOf(event, now) === 'ended' &&
    event.venue.allowsUserEvents &&
    userCategories.includes(event.category)
  );
}

export function PlayAgainButton({
  event,
  ...look
}: {event: PlayedEvent} & Omit<ButtonProps, 'label'>): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  if (!canPlayAgain(event, useNow())) {
    return null;
  }

  return (
    <WriteButton
      icon={RepeatIcon}
      label={t('hosting.playAgain')}
      onPress={() => navigate('PlayAgain', {eventId: event.id})}
      {...look}
    />
  );
}
