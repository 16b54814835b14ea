import type {ComponentProps, ReactElement} from 'react';
import {InfoRow} from '../content/InfoRow';
import {CheckMark} from './CheckMark';

interface RadioRowProps extends ComponentProps<typeof InfoRow> {
  checked: boolean;
}

/** One choice in a card whose role is `radiogroup`. */
export function RadioRow({checked, ...row}: RadioRowProps): ReactElement {
  return (
    <InfoRow
      role="radio"
      aria-checked={checked}
      trailing={<CheckMark checked={checked} />}
      {...row}
    />
  );
}
