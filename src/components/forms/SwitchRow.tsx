import type {ReactElement} from 'react';
import {InfoRow} from '../content/InfoRow';
import type {Glyph} from '../icons/Icon';
import {Toggle} from './Toggle';

interface SwitchRowProps {
  icon: Glyph;
  title: string;
  subtitle: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps): ReactElement {
  return (
    <InfoRow
      {...row}
      trailing={
        <Toggle
          label={row.title}
          value={value}
          onChange={onChange}
          disabled={disabled}
        />
      }
    />
  );
}
