import {overlaps, type LocalDay, type Venue} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {Text} from '../../../components/Text';
import {useVenueWeek} from '../../../hooks/venue';
import {formatDay} from '../../../utils/formatTime';
import {spanOf, weekOf, type CalendarView} from '../layout/days';
import {metrics} from './metrics';

const {day: dayGrid, week: weekGrid} = metrics;
const insets = {
  day: {paddingHorizontal: dayGrid.margin - 3},
  week: {
    paddingLeft: weekGrid.margin + weekGrid.axisWidth,
    paddingRight: weekGrid.margin + weekGrid.endPadding,
  },
};

interface DayStripProps {
  venue: Venue;
  day: LocalDay;
  today: LocalDay;
  view: CalendarView;
  onOpenDay(day: LocalDay): void;
}

/** A week's days: a choice above a day's grid, and the headings above a week's. */
export function DayStrip({
  venue,
  day,
  today,
  view,
  onOpenDay,
}: DayStripProps): ReactElement {
  const {t} = useTranslation();
  const entries = useVenueWeek(venue, day).data?.items ?? [];

  return (
    <View className="flex-row" style={insets[view]}>
      {weekOf(day).map(each => {
        const span = spanOf(each, venue.timeZone);
        const count = entries.filter(entry => overlaps(entry, span)).length;
        const isMarked = each === (view === 'day' ? day : today);
        const name = formatDay(each, {
          weekday: 'long',
          month: 'long',
          day: 'numeric',
        });
        return (
          <Tappable
            key={each}
            aria-label={t('venue.dayWithEvents', {day: name, count})}
            aria-current={isMarked ? 'date' : undefined}
            className={`flex-1 rounded-field ${view === 'day' ? 'px-[3px]' : 'px-px'}`}
            onPress={() => onOpenDay(each)}>
            <DayFace
              day={each}
              isMarked={isMarked}
              isToday={each === today}
              isBusy={count > 0}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

interface DayFaceProps {
  day: LocalDay;
  isMarked: boolean;
  isToday: boolean;
  isBusy: boolean;
}

function DayFace({day, isMarked, isToday, isBusy}: DayFaceProps): ReactElement {
  return (
    <View
      className={`items-center rounded-field border py-1.5 ${isMarked ? 'bg-ink' : 'bg-card'} ${isToday || isMarked ? 'border-ink' : 'border-card'}`}>
      <Text
        variant="caption"
        tone={isMarked ? 'onInk' : 'quiet'}
        maxFontSizeMultiplier={1.2}>
        {formatDay(day, {weekday: 'short'})}
      </Text>
      <Text
        variant="subheading"
        tone={isMarked ? 'onInk' : 'ink'}
        maxFontSizeMultiplier={1.4}>
        {formatDay(day, {day: 'numeric'})}
      </Text>
      <View
        className={`h-1.5 w-1.5 rounded-full ${isBusy ? 'bg-lime' : 'bg-transparent'}`}
      />
    </View>
  );
}
