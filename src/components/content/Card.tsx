import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {shadows} from '../../theme/shadows';
import {Tappable} from '../buttons/Tappable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  /** `rows` suits a card of `InfoRow`s, which bring their own spacing. */
  padding?: keyof typeof paddings;
}

const paddings = {regular: 'p-4', rows: 'px-4 py-2.5', none: ''};

export function Card({
  onPress,
  padding = 'regular',
  className = '',
  style,
  ...props
}: CardProps): ReactElement {
  const surface = {
    className: `rounded-card border border-card-edge bg-card ${paddings[padding]} ${className}`,
    style: [shadows.card, style],
    ...props,
  };

  return onPress ? (
    <Tappable onPress={onPress} {...surface} />
  ) : (
    <View {...surface} />
  );
}
