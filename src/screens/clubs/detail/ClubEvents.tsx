import type {ClubDetail, ListedEvent} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {FoldedRows} from '../../../components/content/FoldedRows';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useNow} from '../../../hooks/useNow';
import {joinFacts} from '../../../utils/format';
import {formatStart} from '../../../utils/formatTime';
import {spotsText} from '../../../utils/seatText';
import {useOpenEvent} from '../../event/useOpenEvent';
import {EventRow} from '../../shared/EventRow';

function EventRows({events}: {events: ListedEvent[]}): ReactElement {
  const now = useNow();
  const openEvent = useOpenEvent();

  return (
    <FoldedRows shownAtFirst={4}>
      {events.map(event => (
        <EventRow
          key={event.id}
          event={event}
          subtitle={[
            formatStart(event.start, event.venue.timeZone, now),
            joinFacts(event.venue.name, spotsText(event)),
          ].join('\n')}
          onPress={() => openEvent(event)}
        />
      ))}
    </FoldedRows>
  );
}

export function ClubEvents({club}: {club: ClubDetail}): ReactElement {
  const {t} = useTranslation();
  const visitor = club.following ? 'follower' : 'stranger';

  return (
    <>
      <SectionHeader title={t('clubs.events')} className="mt-1" />
      <Card padding="rows">
        {club.events.length > 0 ? (
          <EventRows events={club.events} />
        ) : (
          <EmptyState
            compact
            illustration="activities"
            title={t('clubs.noEvents.title')}
            message={t(`clubs.noEvents.${club.managing ? 'manager' : visitor}`)}
          />
        )}
      </Card>
    </>
  );
}
