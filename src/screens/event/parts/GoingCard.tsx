import {useNavigation} from '@react-navigation/native';
import {overProblem, type Attendee, type EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {TextLink} from '../../../components/buttons/TextLink';
import {Card} from '../../../components/content/Card';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {categoryLooks} from '../../../components/icons/looks';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/useMe';
import {useNow} from '../../../hooks/useNow';
import {firstName, joinFacts} from '../../../utils/format';
import {goingText} from '../../../utils/seatText';

/** Narrower than this, a sixth face would be too small to tap. */
const SIX_FACES_WIDTH = 360;

interface GoingCardProps {
  event: EventDetail;
  onOpenPerson(person: Attendee): void;
}

export function GoingCard({
  event,
  onOpenPerson,
}: GoingCardProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOver = overProblem(event, useNow()) !== null;
  const {registeredCount: count, capacity, waitingCount} = event;

  if (event.status === 'cancelled' || (isOver && count === 0)) {
    return null;
  }
  const seats = joinFacts(
    capacity
      ? t('event.going.ofCapacity', {count, capacity})
      : goingText(event),
    waitingCount > 0 && t('event.going.waiting', {count: waitingCount}),
  );

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Text role="heading" aria-level={2} variant="label" className="flex-1">
          {isOver ? t('event.going.tookPart', {count}) : seats}
        </Text>
        {count > 0 && (
          <TextLink
            label={t('common.seeAll')}
            className="-my-3"
            onPress={() =>
              navigation.navigate('Attendees', {eventId: event.id})
            }
          />
        )}
      </View>
      {capacity !== null && !isOver && (
        <ProgressBar
          label={t('event.going.spotsTaken')}
          value={count / capacity}
          fill={categoryLooks[event.category].fill}
        />
      )}
      {count > 0 ? (
        <Faces people={event.attendees} onOpenPerson={onOpenPerson} />
      ) : (
        <Text tone="quiet">{t('event.going.beFirst')}</Text>
      )}
    </Card>
  );
}

interface FacesProps extends Pick<GoingCardProps, 'onOpenPerson'> {
  people: Attendee[];
}

function Faces({people, onOpenPerson}: FacesProps): ReactElement {
  const {t} = useTranslation();
  const me = useMe();
  const room = useWindowDimensions().width < SIX_FACES_WIDTH ? 5 : 6;
  const isMe = ({id}: Attendee): boolean => id === me.id;
  const meFirst = [
    ...people.filter(isMe),
    ...people.filter(each => !isMe(each)),
  ];

  return (
    <View className="-mx-1.5 flex-row">
      {meFirst.slice(0, room).map(person => (
        <Tappable
          key={person.id}
          className="items-center gap-0.5 rounded-field px-0.5"
          style={{width: `${100 / room}%`}}
          onPress={() => onOpenPerson(person)}>
          <Avatar avatarId={person.avatarId} />
          <Text
            variant="caption"
            tone="quiet"
            numberOfLines={1}
            className="max-w-full">
            {isMe(person)
              ? t('event.going.you')
              : firstName(person.displayName)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
