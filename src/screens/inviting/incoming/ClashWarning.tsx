import {holdsSeat, overlaps, type Slot} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useActivities} from '../../../hooks/activities';

/** Warns when the reader already has a seat elsewhere at one of these times. */
export function ClashWarning({events}: {events: Slot[]}): ReactElement | null {
  const {t} = useTranslation();
  const clash = useActivities('upcoming').data?.find(
    ({event, registration}) =>
      event.status === 'scheduled' &&
      holdsSeat(registration?.state ?? null) &&
      events.some(offered => overlaps(offered, event)),
  );

  return clash ? (
    <Notice
      tone="warning"
      message={t('event.notice.clash', {title: clash.event.title})}
    />
  ) : null;
}
