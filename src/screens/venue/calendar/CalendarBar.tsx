import {startOfLocalDay, type LocalDay} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {SegmentedControl} from '../../../components/forms/SegmentedControl';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {formatDay, timeZoneNote} from '../../../utils/formatTime';
import type {CalendarView} from '../layout/days';

const views: CalendarView[] = ['day', 'week'];

interface CalendarBarProps {
  day: LocalDay;
  timeZone: string;
  view: CalendarView;
  onChangeView(view: CalendarView): void;
  onTurnWeeks(weeks: number): void;
}

export function CalendarBar({
  day,
  timeZone,
  view,
  onChangeView,
  onTurnWeeks,
}: CalendarBarProps): ReactElement {
  const {t} = useTranslation();
  const zoneNote = timeZoneNote(startOfLocalDay(day, timeZone), timeZone);

  return (
    <View className="flex-row items-center pl-1.5 pr-gutter">
      <IconButton
        variant="plain"
        icon={ChevronLeftIcon}
        label={t('venue.previousWeek')}
        onPress={() => onTurnWeeks(-1)}
      />
      <View className="-mx-1 shrink items-center">
        <Text role="heading" aria-level={2} variant="subheading">
          {formatDay(day, {month: 'short', year: 'numeric'})}
        </Text>
        {zoneNote ? (
          <Text variant="tag" tone="quiet" className="text-center">
            {zoneNote}
          </Text>
        ) : null}
      </View>
      <IconButton
        variant="plain"
        icon={ChevronRightIcon}
        label={t('venue.nextWeek')}
        onPress={() => onTurnWeeks(1)}
      />
      <SegmentedControl
        label={t('venue.view.label')}
        options={views.map(value => ({value, label: t(`venue.view.${value}`)}))}
        value={view}
        onChange={onChangeView}
        className="ml-auto roomy:min-w-40"
      />
    </View>
  );
}
