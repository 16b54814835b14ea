import type {EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SingleReply} from './incoming/SingleReply';

/** An event's footer while the reader's invitation waits for an answer. */
export function InvitationAnswer({
  event,
}: {
  event: EventDetail;
}): ReactElement | null {
  const {myInvitation, myRegistration} = event;
  const waitingPlace = myRegistration?.waitingPlace ?? null;

  return (
    myInvitation && (
      <View className="gap-3 pt-1">
        <SingleReply invitation={{...myInvitation, event, waitingPlace}} />
      </View>
    )
  );
}
