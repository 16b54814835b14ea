import {dayOf, type SeriesDate} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/content/Tag';
import {Icon} from '../../../components/icons/Icon';
import {CheckIcon, WarningIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {formatShortDay} from '../../../utils/formatTime';

function isFree({start, takenBy}: SeriesDate): boolean {
  return start !== null && takenBy === null;
}

function nameOf({localTime}: SeriesDate): string {
  return formatShortDay(dayOf(localTime));
}

/** The dates that a series would skip and why, then those that it would get. */
export function SeriesPreview({dates}: {dates: SeriesDate[]}): ReactElement {
  const {t} = useTranslation();
  // The first date is never skipped: its clash shows beside the start.
  const skipped = dates.slice(1).filter(date => !isFree(date));

  return (
    <>
      {skipped.map(date => (
        <View key={date.localTime} className="flex-row gap-1.5 pb-0.5">
          <Icon icon={WarningIcon} size={16} color="warning" />
          <Text variant="caption" tone="warning" className="flex-1">
            {date.takenBy
              ? t('hosting.repeat.skipsTaken', {
                  day: nameOf(date),
                  title: date.takenBy.title,
                })
              : t('hosting.repeat.skipsClocks', {day: nameOf(date)})}
          </Text>
        </View>
      ))}
      <View className="flex-row flex-wrap gap-1.5">
        {dates.filter(isFree).map(date => (
          <Tag
            key={date.localTime}
            fill="limeSoft"
            icon={CheckIcon}
            label={nameOf(date)}
          />
        ))}
      </View>
    </>
  );
}
