import type {ComponentType} from 'react';

export interface TimePickerProps {
  /** What the clock at the venue reads, as `yyyy-MM-dd'T'HH:mm`. */
  value: string;
  /** The first and last days that can be picked, as `yyyy-MM-dd`. */
  minDay: string;
  maxDay: string;
  onChange(value: string): void;
}

/** Inline, so the screen supplies the sheet around it and the Done button. */
export type TimePicker = ComponentType<TimePickerProps>;
