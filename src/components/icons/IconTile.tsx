import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type Fill, fills} from '../../theme/fills';
import {type Glyph, Icon} from './Icon';

interface IconTileProps {
  icon: Glyph;
  fill: Fill;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  fill,
  size = 48,
  round = false,
}: IconTileProps): ReactElement {
  return (
    <View
      className={`items-center justify-center ${fills[fill].className}`}
      style={{width: size, height: size, borderRadius: size / (round ? 2 : 3)}}>
      <Icon
        icon={icon}
        size={Math.round(size * 0.48)}
        color={fills[fill].content}
      />
    </View>
  );
}
