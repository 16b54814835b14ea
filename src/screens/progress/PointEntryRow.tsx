import {toLocalDay, type PointEntry} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../components/content/Tag';
import {pointKindLooks} from '../../components/icons/looks';
import {useToday} from '../../hooks/useNow';
import {joinFacts} from '../../utils/format';
import {formatDayNear} from '../../utils/formatTime';
import {useOpenEvent} from '../event/useOpenEvent';
import {EventRow} from '../shared/EventRow';

export function PointEntryRow({
  entry: {event, kind, amount},
}: {
  entry: PointEntry;
}): ReactElement {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const {timeZone} = event.venue;
  const day = formatDayNear(
    toLocalDay(event.start, timeZone),
    useToday(timeZone),
  );
  const {softFill, icon} = pointKindLooks[kind];

  return (
    <EventRow
      event={event}
      subtitle={joinFacts(day, t(`shared.pointKind.${kind}`))}
      trailing={
        <Tag fill={softFill} icon={icon} label={t('progress.gain', {amount})} />
      }
      onPress={() => openEvent(event)}
    />
  );
}
