import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface MonthHeaderProps {
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(months: number): void;
}

export function MonthHeader({
  title,
  hasPrevious,
  hasNext,
  onStep,
}: MonthHeaderProps): ReactNode {
  const {t} = useTranslation();
  return (
    <div className="flex items-center gap-2">
      <span
        aria-live="polite"
        className="flex-1 font-semibold text-base text-ink">
        {title}
      </span>
      <button
        type="button"
        className="size-touch text-ink"
        aria-label={t('device.timePicker.previousMonth')}
        disabled={!hasPrevious}
        onClick={() => onStep(-1)}>
        ‹
      </button>
      <button
        type="button"
        className="size-touch text-ink"
        aria-label={t('device.timePicker.nextMonth')}
        disabled={!hasNext}
        onClick={() => onStep(1)}>
        ›
      </button>
    </div>
  );
}
