import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {useColors} from '../../../theme/useColors';

/** Fills its parent with diagonal stripes. */
export function Hatching(): ReactElement {
  const id = useId();
  const {card} = useColors();

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={16} height={16} patternUnits="userSpaceOnUse">
            <Path
              d="M-4 4l8-8M-4 20L20-4M12 20l8-8"
              stroke={card}
              strokeOpacity={0.45}
              strokeWidth={5.5}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
