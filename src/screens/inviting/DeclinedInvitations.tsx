import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {FoldedRows} from '../../components/content/FoldedRows';
import {SectionHeader} from '../../components/content/SectionHeader';
import {useMyInvitations} from '../../hooks/inviting/answering';
import {useNow} from '../../hooks/useNow';
import {formatStart} from '../../utils/formatTime';
import {useOpenEvent} from '../event/useOpenEvent';
import {EventRow} from '../shared/EventRow';

/** The way back to an event, for someone who changes their mind. */
export function DeclinedInvitations(): ReactElement | null {
  const {t} = useTranslation();
  const now = useNow();
  const openEvent = useOpenEvent();
  const declined = useMyInvitations('declined').data;
  if (!declined?.length) {
    return null;
  }

  return (
    <Card padding="rows">
      <SectionHeader
        title={t('inviting.list.declined')}
        note={t('inviting.list.declinedNote')}
        className="py-1.5"
      />
      <FoldedRows shownAtFirst={3}>
        {declined.map(({id, event}) => (
          <EventRow
            key={id}
            muted
            event={event}
            subtitle={formatStart(event.start, event.venue.timeZone, now)}
            onPress={() => openEvent(event)}
          />
        ))}
      </FoldedRows>
    </Card>
  );
}
