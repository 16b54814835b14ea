import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Chip} from '../../../components/forms/Chip';
import {Sheet, type SheetProps} from '../../../components/sheets/Sheet';
import {Text} from '../../../components/Text';
import {useToday} from '../../../hooks/useNow';
import {deviceTimeZone} from '../../../utils/formatTime';
import {datesText} from './datesText';
import {DayGrid} from './DayGrid';
import {daysOf, pickDay, presets, type Dates} from './filters';

interface DateSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  dates: Dates;
  onChange(dates: Dates): void;
}

export function DateSheet({
  dates,
  onChange,
  ...sheet
}: DateSheetProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday(deviceTimeZone());

  return (
    <Sheet title={t('map.dates.title')} {...sheet}>
      <View
        role="radiogroup"
        aria-label={t('map.dates.title')}
        className="flex-row flex-wrap gap-x-2">
        {presets.map(preset => (
          <Chip
            key={preset}
            role="radio"
            selected={dates === preset}
            label={datesText(preset)}
            onPress={() => {
              onChange(preset);
              sheet.onClose();
            }}
          />
        ))}
      </View>
      <Text variant="caption" tone="quiet">
        {t('map.dates.hint')}
      </Text>
      <DayGrid
        today={today}
        chosen={daysOf({dates, hidePast: true}, today)}
        onPick={day => onChange(pickDay(dates, day))}
      />
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}
