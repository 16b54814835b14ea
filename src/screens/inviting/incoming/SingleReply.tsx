import type {Person} from '@turnout/contract';
import type {ReactElement} from 'react';
import {InvitedBy} from './InvitedBy';
import {ReplyButtons} from './ReplyButtons';
import {seatNote} from './seatNote';
import {useReply, type OpenInvitation} from './useReply';

export function SingleReply({
  invitation,
}: {
  invitation: OpenInvitation & {from: Person};
}): ReactElement {
  return (
    <>
      <InvitedBy sender={invitation.from} note={seatNote(invitation)} />
      <ReplyButtons {...useReply(invitation)} />
    </>
  );
}
