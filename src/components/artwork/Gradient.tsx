import type {ReactElement} from 'react';
import {LinearGradient, Stop} from 'react-native-svg';
import {Backdrop} from './Backdrop';

interface GradientProps {
  from: string;
  to: string;
}

/** Fills its parent from top left to bottom right. */
export function Gradient({from, to}: GradientProps): ReactElement {
  return (
    <Backdrop
      renderGradient={id => (
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={from} />
          <Stop offset={1} stopColor={to} />
        </LinearGradient>
      )}
    />
  );
}
