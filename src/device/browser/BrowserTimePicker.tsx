import {lazy, type ReactNode, Suspense} from 'react';
import {ActivityIndicator} from 'react-native';
import type {TimePickerProps} from '../timePicker';

const DayAndTime = lazy(async () => ({
  default: (await import('./timePicker/DayAndTime')).DayAndTime,
}));

export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  return (
    // As tall as the picker, so that the sheet around it does not jump.
    <Suspense fallback={<ActivityIndicator className="h-[422px]" />}>
      <DayAndTime {...props} />
    </Suspense>
  );
}
