import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {crestColors} from '../../theme/artColors';
import {Text} from '../Text';

interface ClubCrestProps {
  club: {id: string; name: string};
  size?: number;
}

function colorsOf(id: string): (typeof crestColors)[number] {
  const sum = [...id].reduce(
    (total, character) => total + character.charCodeAt(0),
    0,
  );
  return crestColors[sum % crestColors.length] ?? crestColors[0];
}

function initialsOf(name: string): string {
  const words = name.normalize().match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function ClubCrest({club, size = 48}: ClubCrestProps): ReactElement {
  const {shield, initials} = colorsOf(club.id);

  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M24 0l20 6v18c0 12-8 20-20 24C12 44 4 36 4 24V6z"
          fill={shield}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{
            color: initials,
            fontSize: size * 0.31,
            lineHeight: size * 0.46,
          }}>
          {initialsOf(club.name)}
        </Text>
      </View>
    </View>
  );
}
