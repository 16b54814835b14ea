import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Tappable} from '../buttons/Tappable';
import {Text} from '../Text';

interface SegmentedControlProps<Value> {
  /** Names the whole control for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-full bg-card px-1 ${className}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch min-w-16 shrink grow rounded-full py-1">
            <View
              className={`grow justify-center rounded-full px-2.5 ${isSelected ? 'bg-ink' : 'bg-card'}`}>
              <Text
                variant="smallLabel"
                tone={isSelected ? 'onInk' : 'ink'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
