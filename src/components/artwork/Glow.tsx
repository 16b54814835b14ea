import type {ReactElement} from 'react';
import {RadialGradient, Stop} from 'react-native-svg';
import type {ColorRole} from '../../theme/palette';
import {useColors, useThemeName} from '../../theme/useColors';
import {Backdrop} from './Backdrop';

const origins = {
  topLeft: {cx: 0, cy: 0, r: 85},
  top: {cx: 50, cy: 0, r: 70},
  topRight: {cx: 100, cy: 0, r: 95},
  /** For a wide, low card. */
  right: {cx: 100, cy: 0, r: 80, gradientTransform: 'scale(1 2.2)'},
  center: {cx: 50, cy: 50, r: 50},
};

// Weaker in the dark, where light text lies on it.
const themeStrengths = {light: 0.65, dark: 0.35};

export interface GlowProps {
  color: ColorRole;
  from?: keyof typeof origins;
  /** Opacity at the brightest point. */
  strength?: number;
}

/** A soft light that fills its parent. */
export function Glow({
  color,
  from = 'topLeft',
  strength,
}: GlowProps): ReactElement {
  const light = useColors()[color];
  const theme = useThemeName();
  const peak = strength ?? themeStrengths[theme];

  return (
    <Backdrop
      renderGradient={id => (
        <RadialGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          {...origins[from]}>
          <Stop offset={0} stopColor={light} stopOpacity={peak} />
          <Stop offset={0.55} stopColor={light} stopOpacity={peak * 0.3} />
          <Stop offset={1} stopColor={light} stopOpacity={0} />
        </RadialGradient>
      )}
    />
  );
}
