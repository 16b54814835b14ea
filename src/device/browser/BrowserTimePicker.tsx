import {lazy, type ReactNode, Suspense} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {TimePickerProps} from '../timePicker';

const DayAndTime = lazy(async () => ({
  default: (await import('./timePicker/DayAndTime')).DayAndTime,
}));

export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  const {t} = useTranslation();

  return (
    // As tall as the picker, so that the sheet around it does not jump.
    <Suspense
      fallback={
        <ActivityIndicator
          aria-label={t('common.loading')}
          className="h-[422px]"
        />
      }>
      <DayAndTime {...props} />
    </Suspense>
  );
}
