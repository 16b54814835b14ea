import type {ClubDetail, ListedEvent} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextLink} from '../../../components/buttons/TextLink';
import {Card} from '../../../components/content/Card';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useNow} from '../../../hooks/useNow';
import {joinFacts} from '../../../utils/format';
import {formatStart} from '../../../utils/formatTime';
import {spotsText} from '../../../utils/seatText';
import {useOpenEvent} from '../../event/useOpenEvent';
import {EventRow} from '../../shared/EventRow';

const SHOWN_AT_FIRST = 4;

function EventRows({events}: {events: ListedEvent[]}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const openEvent = useOpenEvent();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);

  return (
    <>
      {events.slice(0, limit).map(event => (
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
      {events.length > limit && (
        <TextLink
          label={t('clubs.allEvents', {count: events.length})}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </>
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
