import type {LocalDay, LocalTime} from '@turnout/contract';
import type {ComponentType} from 'react';

/** All by the venue's wall clock, so the device's time zone never matters. */
export interface TimePickerProps {
  value: LocalTime;
  /** The first and last days that can be picked. */
  minDay: LocalDay;
  maxDay: LocalDay;
  onChange(value: LocalTime): void;
}

/** Inline, so the screen supplies the sheet around it and the Done button. */
export type TimePicker = ComponentType<TimePickerProps>;
