import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pulse} from './Pulse';

/** A pulsing block; `className` gives its size and corners. */
export function Skeleton({className}: {className: string}): ReactElement {
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Pulse style={StyleSheet.absoluteFill}>
        <View className="flex-1 bg-hairline" />
      </Pulse>
    </View>
  );
}
