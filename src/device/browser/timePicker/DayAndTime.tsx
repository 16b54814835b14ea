import {dayOf} from '@turnout/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatHour} from '../../../utils/formatTime';
import type {TimePickerProps} from '../../timePicker';
import {MonthGrid} from './MonthGrid';
import {NumberSelect} from './NumberSelect';

export function DayAndTime({
  value,
  minDay,
  maxDay,
  onChange,
}: TimePickerProps): ReactNode {
  const {t} = useTranslation();
  const day = dayOf(value);
  const hour = value.slice(-5, -3);
  const minute = value.slice(-2);

  return (
    <div className="flex flex-col gap-3">
      <MonthGrid
        selected={day}
        minDay={minDay}
        maxDay={maxDay}
        onSelect={picked => onChange(`${picked}T${hour}:${minute}`)}
      />
      <div className="flex gap-3">
        <NumberSelect
          label={t('device.timePicker.hour')}
          count={24}
          value={hour}
          format={each => formatHour(`${day}T${each}:00Z`, 'UTC')}
          onChange={picked => onChange(`${day}T${picked}:${minute}`)}
        />
        <NumberSelect
          label={t('device.timePicker.minute')}
          count={60}
          value={minute}
          onChange={picked => onChange(`${day}T${hour}:${picked}`)}
        />
      </div>
    </div>
  );
}
