import type {ReactElement} from 'react';
import {shadows} from '../../theme/shadows';
import {type Glyph, Icon} from '../icons/Icon';
import {Tappable, type TappableProps} from './Tappable';

const variants = {
  card: 'bg-card',
  floating: 'bg-card',
  outline: 'border border-ink',
  plain: '',
};

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: Glyph;
  /** Read out in place of the icon. */
  label: string;
  variant?: keyof typeof variants;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  const isFloating = variant === 'floating';

  return (
    <Tappable
      aria-label={label}
      className={`h-touch w-touch items-center justify-center rounded-full ${variants[variant]} ${className}`}
      style={isFloating ? shadows.floating : undefined}
      {...props}>
      <Icon icon={icon} outline={!isFloating} />
    </Tappable>
  );
}
