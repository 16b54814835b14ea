import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Tappable} from '../buttons/Tappable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** For screen readers; the row beside it shows the words. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 160})},
    ],
  }));

  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="h-touch w-12 justify-center rounded-full">
      <View
        className={`items-start rounded-full p-[3px] ${value ? 'bg-toggle-track' : 'bg-field-edge'}`}>
        <Animated.View style={slide}>
          <View
            className={`h-[22px] w-[22px] rounded-full ${value ? 'bg-toggle-thumb' : 'bg-snow'}`}
          />
        </Animated.View>
      </View>
    </Tappable>
  );
}
