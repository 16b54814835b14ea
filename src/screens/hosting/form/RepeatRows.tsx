import {freeStarts, limits, seriesDates} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Stepper} from '../../../components/forms/Stepper';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {RepeatIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {joinFacts} from '../../../utils/format';
import {SeriesPreview} from './SeriesPreview';
import type {FormPartProps} from './useEventForm';

const USUAL_WEEKS = 4;

export function RepeatRows({state}: FormPartProps): ReactElement {
  const {t} = useTranslation();
  const {draft, bookings = [], venue, change} = state;
  const weeks = state.values.repeatWeeks;
  const dates =
    weeks && draft ? seriesDates(draft, weeks, bookings, venue.timeZone) : [];
  const skipped = dates.length - freeStarts(dates).length;
  const summary = joinFacts(
    t('hosting.repeat.summary', {weeks}),
    skipped > 0 && t('hosting.repeat.taken', {count: skipped}),
  );

  return (
    <>
      <SwitchRow
        icon={RepeatIcon}
        title={t('hosting.repeat.label')}
        subtitle={weeks ? summary : t('hosting.repeat.hint')}
        value={weeks !== null}
        onChange={on => change({repeatWeeks: on ? USUAL_WEEKS : null})}
      />
      {weeks !== null && (
        <View className="my-1.5 gap-1.5 rounded-field bg-page px-3 pb-3 pt-1">
          <View className="flex-row items-center justify-between">
            <Text variant="label">{t('hosting.repeat.weeks')}</Text>
            <Stepper
              label={t('hosting.repeat.weeks')}
              value={weeks}
              {...limits.repeatWeeks}
              onChange={repeatWeeks => change({repeatWeeks})}
            />
          </View>
          <SeriesPreview dates={dates} />
        </View>
      )}
    </>
  );
}
