import {toLocalDay, type IncomingInvitation} from '@turnout/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {Text} from '../../../components/Text';
import {joinFacts} from '../../../utils/format';
import {formatDay} from '../../../utils/formatTime';
import {useOpenEvent} from '../../event/useOpenEvent';
import {ProblemNotice} from '../../shared/ProblemNotice';
import {WriteButton} from '../../shared/WriteButton';
import {seatNote} from './seatNote';
import {useReply} from './useReply';

/** One date of a series invitation, with its own answer. */
export function DateReply({
  invitation,
}: {
  invitation: IncomingInvitation;
}): ReactElement {
  const openEvent = useOpenEvent();
  const {yes, no, error} = useReply(invitation);
  const {event} = invitation;
  const day = formatDay(toLocalDay(event.start, event.venue.timeZone));

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1.5 rounded-field bg-page py-1 pl-3 pr-2">
        <Tappable
          className="min-h-touch grow justify-center rounded-lg"
          onPress={() => openEvent(event)}>
          <Text variant="smallLabel">{day}</Text>
          <Text variant="caption" tone="quiet">
            {seatNote(invitation)}
          </Text>
        </Tappable>
        <View className="flex-row gap-1.5">
          <WriteButton
            size="small"
            variant="card"
            aria-label={joinFacts(no.label, day)}
            {...no}
          />
          {yes && (
            <WriteButton
              size="small"
              variant="limeSoft"
              aria-label={joinFacts(yes.label, day)}
              {...yes}
            />
          )}
        </View>
      </View>
      <ProblemNotice problem={error} />
    </>
  );
}
