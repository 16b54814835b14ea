import type {ReactElement} from 'react';
import {Platform, Pressable, type PressableProps} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
}

/** The base of every control: it has a role, and dims when pressed or disabled. */
export function Tappable({
  role = 'button',
  className = '',
  disabled,
  onPress,
  ...props
}: TappableProps): ReactElement {
  // In a browser Space presses only buttons by itself, not switches, tabs or checkboxes.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key === ' ' && role !== 'button' && !disabled) {
      event.preventDefault();
      onPress?.();
    }
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      className={`${disabled ? 'opacity-40' : 'active:opacity-70'} ${className}`}
      {...Platform.select<object>({web: {onKeyDown: pressOnSpace}})}
      {...props}
    />
  );
}
