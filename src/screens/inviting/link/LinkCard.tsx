import type {EventDetail} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useLinkStatus} from '../../../hooks/inviting/links';
import {LinkMenu} from './LinkMenu';
import {LiveLink} from './LiveLink';
import {MissingLink} from './MissingLink';

export function LinkCard({event}: {event: EventDetail}): ReactElement {
  const status = useLinkStatus(event.id);
  const link = status.data?.link;
  const [isMenuOpen, setMenuOpen] = useState(false);

  return (
    <>
      {link ? (
        <LiveLink
          event={event}
          link={link}
          onOpenMenu={() => setMenuOpen(true)}
        />
      ) : (
        <MissingLink eventId={event.id} status={status} />
      )}
      <LinkMenu
        eventId={event.id}
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}
