import type {Icon as IconsaxIcon} from 'iconsax-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorRole} from '../../theme/palette';
import {useColors} from '../../theme/useColors';

export type Glyph = IconsaxIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorRole;
  outline?: boolean;
}

export function Icon({
  icon: Shape,
  size = 20,
  color = 'ink',
  outline = false,
}: IconProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Shape
        size={size}
        color={colors[color]}
        variant={outline ? 'Linear' : 'Bold'}
      />
    </View>
  );
}
