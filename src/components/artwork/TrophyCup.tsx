import {
  type TrophyKind,
  trophyPointKinds,
  type TrophyTier,
} from '@turnout/contract';
import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {metals} from '../../theme/artColors';
import {useColors} from '../../theme/useColors';
import {Icon} from '../icons/Icon';
import {LockIcon} from '../icons/icons';
import {pointKindLooks} from '../icons/looks';

interface TrophyCupProps {
  kind: TrophyKind;
  tier: TrophyTier;
  locked?: boolean;
  size?: number;
}

export function TrophyCup({
  kind,
  tier,
  locked = false,
  size = 76,
}: TrophyCupProps): ReactElement {
  const id = useId();
  const colors = useColors();
  const {shine, shade} = locked
    ? {shine: colors.hairline, shade: colors.hairline}
    : metals[tier];
  const emblem = locked
    ? LockIcon
    : pointKindLooks[trophyPointKinds[kind]].icon;

  return (
    <View aria-hidden style={{width: size, height: size}}>
      {/* The foot ends on the bottom edge, so that the cup can stand on a shelf. */}
      <Svg width={size} height={size} viewBox="2 0 60 60">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={shine} />
            <Stop offset={1} stopColor={shade} />
          </LinearGradient>
        </Defs>
        <Path
          d="M17 12H8c0 12 4 16 11 17M47 12h9c0 12-4 16-11 17"
          fill="none"
          stroke={shade}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        <Path
          d="M15 5h34v17c0 9-6 15-13 17v8h-8v-8c-7-2-13-8-13-17z"
          fill={`url(#${id})`}
        />
        <Rect x={22} y={46} width={20} height={6} rx={2} fill={shine} />
        <Rect x={17} y={52} width={30} height={8} rx={3} fill={shade} />
      </Svg>
      <View className="absolute inset-x-0 top-[20%] items-center opacity-75">
        <Icon
          icon={emblem}
          size={size * 0.3}
          color={locked ? 'faint' : 'night'}
        />
      </View>
    </View>
  );
}
