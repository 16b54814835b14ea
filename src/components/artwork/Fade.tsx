import type {ReactElement} from 'react';
import {View} from 'react-native';
import {LinearGradient, Stop} from 'react-native-svg';
import type {ColorRole} from '../../theme/palette';
import {useColors} from '../../theme/useColors';
import {Backdrop} from './Backdrop';

/** Softens its parent's top edge, where scrolling content passes under it. */
export function Fade({to}: {to: ColorRole}): ReactElement {
  const color = useColors()[to];

  return (
    <View className="pointer-events-none absolute inset-x-0 -top-4 h-4">
      <Backdrop
        renderGradient={id => (
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} />
          </LinearGradient>
        )}
      />
    </View>
  );
}
