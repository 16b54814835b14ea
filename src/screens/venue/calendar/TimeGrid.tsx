import type {Venue} from '@turnout/contract';
import {useLayoutEffect, useRef, useState, type ReactElement} from 'react';
import {Platform, ScrollView, View} from 'react-native';
import {pageScrolling} from '../../../components/layout/pageScrolling';
import {Text} from '../../../components/Text';
import {formatHour, formatTime} from '../../../utils/formatTime';
import type {CalendarView} from '../layout/days';
import {scaleOf, usefulMinute} from '../layout/focus';
import {OVERHANG_MIN, type Grid} from '../layout/grid';
import {DayColumn} from './DayColumn';
import {metrics} from './metrics';

/** The points that show above the minute at which the grid opens. */
const LEAD = 60;

interface TimeGridProps {
  grid: Grid;
  venue: Venue;
  view: CalendarView;
}

export function TimeGrid(props: TimeGridProps): ReactElement {
  const scale = scaleOf(props.grid, props.view);
  // At another scale the old scroll position means nothing, so it opens anew.
  return <ScaledGrid key={scale} scale={scale} {...props} />;
}

function ScaledGrid({
  grid,
  scale,
  ...props
}: TimeGridProps & {scale: number}): ReactElement {
  const {view, venue} = props;
  const {axisWidth, endPadding} = metrics[view];
  const scroller = useRef<ScrollView>(null);
  const [opening] = useState(() => ({
    y: Math.max(0, usefulMinute(grid) * scale - LEAD),
    animated: false,
  }));
  // A browser can scroll before the first paint; a phone once it has measured.
  useLayoutEffect(() => {
    scroller.current?.scrollTo(opening);
  }, [opening]);

  return (
    <ScrollView
      ref={scroller}
      {...pageScrolling}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={Platform.select({
        native: () => scroller.current?.scrollTo(opening),
      })}
      contentContainerStyle={{paddingVertical: OVERHANG_MIN * scale + 6}}>
      <View style={{height: grid.length * scale, marginRight: endPadding}}>
        {grid.hours.map((hour, index) => (
          <View
            key={index}
            aria-hidden
            className="absolute inset-x-0 -mt-3 h-6 flex-row items-center"
            style={{top: index * 60 * scale}}>
            <Text
              variant="caption"
              tone="quiet"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="pr-1.5 text-right"
              style={{width: axisWidth}}>
              {view === 'day'
                ? formatTime(hour, venue.timeZone)
                : formatHour(hour, venue.timeZone)}
            </Text>
            <View className="h-px flex-1 bg-hairline" />
          </View>
        ))}
        <View className="flex-1 flex-row" style={{marginLeft: axisWidth}}>
          {grid.columns.map(column => (
            <DayColumn
              key={column.day}
              grid={grid}
              column={column}
              scale={scale}
              {...props}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}
