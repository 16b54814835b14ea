import {addLocalDays, type LocalDay, type Venue} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {CalendarIcon} from '../../../components/icons/icons';
import {daysPerPage, pageNumber, type CalendarView} from '../layout/days';
import {CalendarBar} from './CalendarBar';
import {CalendarPage} from './CalendarPage';
import {DayStrip} from './DayStrip';
import {Pager} from './Pager';

interface VenueCalendarProps {
  venue: Venue;
  day: LocalDay;
  today: LocalDay;
  onShowDay(day: LocalDay): void;
}

export function VenueCalendar({
  venue,
  day,
  today,
  onShowDay,
}: VenueCalendarProps): ReactElement {
  const {t} = useTranslation();
  const [view, setView] = useState<CalendarView>('day');
  const turned = (pages: number, by: CalendarView): LocalDay =>
    addLocalDays(day, pages * daysPerPage[by]);
  const turnWeeks = (weeks: number): void => onShowDay(turned(weeks, 'week'));
  const openDay = (chosen: LocalDay): void => {
    onShowDay(chosen);
    setView('day');
  };

  return (
    <View className="mb-4 flex-1 gap-2 pt-3">
      <CalendarBar
        day={day}
        timeZone={venue.timeZone}
        view={view}
        onChangeView={setView}
        onTurnWeeks={turnWeeks}
      />
      <Pager
        page={pageNumber(day, 'week')}
        onTurn={turnWeeks}
        renderPage={offset => (
          <DayStrip
            venue={venue}
            day={turned(offset, 'week')}
            today={today}
            view={view}
            onOpenDay={openDay}
          />
        )}
      />
      <Pager
        key={view}
        fill
        page={pageNumber(day, view)}
        onTurn={pages => onShowDay(turned(pages, view))}
        renderPage={offset => (
          <CalendarPage venue={venue} day={turned(offset, view)} view={view} />
        )}
      />
      {pageNumber(day, view) !== pageNumber(today, view) && (
        <Button
          size="small"
          icon={CalendarIcon}
          label={t('format.today')}
          className="absolute bottom-1.5 right-8"
          onPress={() => onShowDay(today)}
        />
      )}
    </View>
  );
}
