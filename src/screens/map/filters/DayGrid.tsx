import {
  addLocalDays,
  daysFrom,
  limits,
  mondayOf,
  type LocalDay,
} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {Tappable} from '../../../components/buttons/Tappable';
import {Card} from '../../../components/content/Card';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {formatDay} from '../../../utils/formatTime';
import {datesText} from './datesText';
import type {DaySpan} from './filters';

const WEEKS_SHOWN = 4;
const DAYS_SHOWN = WEEKS_SHOWN * 7;

interface DayGridProps {
  today: LocalDay;
  chosen: DaySpan;
  onPick(day: LocalDay): void;
}

/** The weeks ahead, a few at a time, as far as events can be planned. */
export function DayGrid(props: DayGridProps): ReactElement {
  const {t} = useTranslation();
  const {today, chosen} = props;
  const [first, setFirst] = useState(mondayOf(chosen.first));
  const last = addLocalDays(first, DAYS_SHOWN - 1);

  return (
    <Card padding="none" className="-mx-4 gap-0.5 py-2 roomy:mx-0 roomy:px-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeftIcon}
          label={t('map.dates.earlier')}
          disabled={first <= today}
          onPress={() => setFirst(addLocalDays(first, -DAYS_SHOWN))}
        />
        <Text variant="label" aria-live="polite" className="flex-1 text-center">
          {datesText({first, last})}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('map.dates.later')}
          disabled={last >= addLocalDays(today, limits.weeksAhead * 7)}
          onPress={() => setFirst(addLocalDays(first, DAYS_SHOWN))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {daysFrom(first, 7).map(day => (
          <Text
            key={day}
            variant="caption"
            tone="quiet"
            numberOfLines={1}
            className="flex-1 text-center">
            {formatDay(day, {weekday: 'short'})}
          </Text>
        ))}
      </View>
      {daysFrom(first, WEEKS_SHOWN, 7).map(monday => (
        <View key={monday} className="flex-row">
          {daysFrom(monday, 7).map(day => (
            <Day key={day} day={day} {...props} />
          ))}
        </View>
      ))}
    </Card>
  );
}

function Day({
  day,
  today,
  chosen: {first, last},
  onPick,
}: DayGridProps & {day: LocalDay}): ReactElement {
  const isChosen = day >= first && day <= last;
  const isEnd = day === first || day === last;
  const band = [
    isChosen && first !== last ? 'bg-lime-soft' : 'bg-card',
    day === first ? 'rounded-l-full' : '',
    day === last ? 'rounded-r-full' : '',
  ].join(' ');

  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={formatDay(day, {dateStyle: 'full'})}
      disabled={day < today}
      className={`flex-1 items-center ${band}`}
      onPress={() => onPick(day)}>
      <View
        className={`h-touch w-touch items-center justify-center rounded-full ${isEnd ? 'bg-ink' : 'bg-ink/0'}`}>
        <Text
          variant="label"
          tone={isEnd ? 'onInk' : 'ink'}
          maxFontSizeMultiplier={1.6}>
          {formatDay(day, {day: 'numeric'})}
        </Text>
      </View>
    </Tappable>
  );
}
