import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {fills} from '../../theme/fills';
import {useColors} from '../../theme/useColors';
import {type Glyph, Icon} from '../icons/Icon';
import {Text} from '../Text';
import {Tappable, type TappableProps} from './Tappable';

const variants = {
  primary: fills.ink,
  lime: fills.lime,
  outline: {className: 'border border-ink', content: 'ink'},
  soft: fills.violetSoft,
  limeSoft: fills.limeSoft,
  danger: fills.danger,
  card: fills.card,
  /** Near-black in both themes, for use on a bright fill. */
  night: fills.night,
} as const;

const sizes = {
  regular: {className: 'min-h-[52px] gap-2 px-5 py-2', text: 'label', icon: 20},
  small: {
    className: 'min-h-9 gap-1.5 px-3.5 py-1',
    text: 'smallLabel',
    icon: 16,
  },
} as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: Glyph;
  /** Anything else that goes before the label. */
  leading?: ReactNode;
  loading?: boolean;
  /** For a label that is somebody's name, and so of any length. */
  truncates?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  leading,
  loading = false,
  truncates = false,
  onPress,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const look = variants[variant];
  const scale = sizes[size];

  return (
    <Tappable
      aria-busy={loading}
      // Not `disabled`, which would drop the keyboard's focus.
      onPress={loading ? undefined : onPress}
      className={`min-h-touch min-w-touch justify-center rounded-full ${className}`}
      {...props}>
      <View
        className={`flex-row items-center justify-center rounded-full ${look.className} ${scale.className}`}>
        {loading && (
          <ActivityIndicator aria-hidden color={colors[look.content]} />
        )}
        {!loading && icon && (
          <Icon icon={icon} size={scale.icon} color={look.content} />
        )}
        {leading}
        <Text
          variant={scale.text}
          tone={look.content}
          numberOfLines={truncates ? 1 : undefined}
          className="shrink text-center">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}
