import {type ReactNode, useId} from 'react';
import {Icon} from '../../../components/icons/Icon';
import {ChevronRightIcon} from '../../../components/icons/icons';

interface NumberSelectProps {
  label: string;
  /** The choices are two-digit numbers from 00 up. */
  count: number;
  value: string;
  format?(value: string): string;
  onChange(value: string): void;
}

/** The browser's own list: a wheel on a phone, and typed into on a computer. */
export function NumberSelect({
  label,
  count,
  value,
  format = String,
  onChange,
}: NumberSelectProps): ReactNode {
  const id = useId();
  const choices = Array.from({length: count}, (_, index) =>
    String(index).padStart(2, '0'),
  );

  return (
    <div className="relative flex flex-1 flex-col gap-1.5">
      <label htmlFor={id} className="font-semibold text-sm text-ink">
        {label}
      </label>
      <select
        id={id}
        value={value}
        className="h-12 cursor-pointer appearance-none rounded-field border border-field-edge bg-card px-4 font-regular text-base text-ink"
        onChange={event => onChange(event.target.value)}>
        {choices.map(choice => (
          <option key={choice} value={choice}>
            {format(choice)}
          </option>
        ))}
      </select>
      <span className="pointer-events-none absolute bottom-4 right-4 rotate-90">
        <Icon icon={ChevronRightIcon} size={16} />
      </span>
    </div>
  );
}
