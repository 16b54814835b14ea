import type {EventSummary} from '@turnout/contract';
import type {ComponentProps, ReactElement} from 'react';
import {InfoRow} from '../../components/content/InfoRow';
import {IconTile} from '../../components/icons/IconTile';
import {categoryLooks} from '../../components/icons/looks';

interface EventRowProps extends Omit<ComponentProps<typeof InfoRow>, 'title'> {
  event: Pick<EventSummary, 'title' | 'category'>;
  /** Greys the tile, for an event that is over. */
  muted?: boolean;
}

/** An event's category and title, as every list of events starts its rows. */
export function EventRow({
  event,
  muted = false,
  ...row
}: EventRowProps): ReactElement {
  const {icon, fill} = categoryLooks[event.category];

  return (
    <InfoRow
      title={event.title}
      subtitleLines={3}
      leading={<IconTile icon={icon} fill={muted ? 'hairline' : fill} />}
      {...row}
    />
  );
}
