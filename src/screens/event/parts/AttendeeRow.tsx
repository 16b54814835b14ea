import type {Attendee} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {Tag} from '../../../components/content/Tag';
import {useMe} from '../../../hooks/useMe';
import {joinFacts} from '../../../utils/format';
import {PersonRow} from '../../people/PersonRow';
import {MarkTag} from './MarkTag';

interface AttendeeRowProps {
  person: Attendee;
  /** In the order of joining, from 1. */
  place: number;
  isHost: boolean;
  onPress(): void;
}

export function AttendeeRow({
  person,
  place,
  isHost,
  onPress,
}: AttendeeRowProps): ReactElement {
  const {t} = useTranslation();
  const isMe = person.id === useMe().id;
  const {state} = person;

  return (
    <Card padding="rows" onPress={onPress}>
      <PersonRow
        person={person}
        subtitle={joinFacts(
          isMe && t('event.going.you'),
          isHost && t('event.facts.host'),
          t('common.level', {level: person.level}),
        )}
        trailing={
          <>
            {state === 'checked_in' && <MarkTag mark="checkedIn" />}
            {state === 'completed' && <MarkTag mark="completed" />}
            {state === 'waiting' && (
              <Tag
                fill="yellowSoft"
                label={t('event.attendees.place', {place})}
              />
            )}
          </>
        }
      />
    </Card>
  );
}
