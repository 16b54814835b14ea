import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type Fill, fills} from '../../theme/fills';
import {Button, type ButtonProps} from '../buttons/Button';

interface ChipProps extends Omit<ButtonProps, 'variant' | 'size' | 'leading'> {
  selected: boolean;
  /** `radio` for one of a set, `button` for a chip that opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  dot?: Fill;
}

export function Chip({
  selected,
  role = 'checkbox',
  dot,
  ...props
}: ChipProps): ReactElement {
  return (
    <Button
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      size="small"
      variant={selected ? 'primary' : 'card'}
      leading={
        dot && (
          <View
            className={`h-2.5 w-2.5 rounded-full ${fills[dot].className}`}
          />
        )
      }
      {...props}
    />
  );
}
