import type {Venue} from '@turnout/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CalendarView} from '../layout/days';
import {suggestedSlot} from '../layout/focus';
import type {Column, Extent, Grid} from '../layout/grid';
import {useHostAt} from '../useHostAt';
import {EntryBlock} from './EntryBlock';
import {FreeSlotButton} from './FreeSlotButton';
import type {Frame} from './metrics';

interface DayColumnProps {
  grid: Grid;
  column: Column;
  venue: Venue;
  view: CalendarView;
  scale: number;
}

export function DayColumn({
  grid,
  column,
  venue,
  view,
  scale,
}: DayColumnProps): ReactElement {
  const hostAt = useHostAt(venue.id);
  const isNarrow = view === 'week';
  const suggested = isNarrow ? undefined : suggestedSlot(grid);
  const frameOf = ({top, length}: Extent): Frame => ({
    top: top * scale,
    height: length * scale,
  });

  return (
    <View className={`flex-1 border-hairline ${isNarrow ? 'border-l' : ''}`}>
      {column.slots.map(slot => (
        <FreeSlotButton
          key={slot.top}
          slot={slot}
          timeZone={venue.timeZone}
          frame={frameOf(slot)}
          isSuggested={slot === suggested}
          onPress={() => hostAt(slot)}
        />
      ))}
      {column.blocks.map(block => (
        <EntryBlock
          key={block.entry.start}
          entry={block.entry}
          venue={venue}
          frame={frameOf(block)}
          isNarrow={isNarrow}
        />
      ))}
      {column.nowAt !== null && (
        <View
          testID="now-line"
          className="pointer-events-none absolute -left-1 right-0 -mt-1 flex-row items-center"
          style={{top: column.nowAt * scale}}>
          <View className="h-2 w-2 rounded-full bg-danger" />
          <View className="h-0.5 flex-1 bg-danger opacity-70" />
        </View>
      )}
    </View>
  );
}
