import type {ReactElement} from 'react';
import {View} from 'react-native';
import LogoPicture from '../../assets/logo.svg';

export function Logo({size = 38}: {size?: number}): ReactElement {
  return (
    <View aria-hidden>
      <LogoPicture width={size} height={size} />
    </View>
  );
}
