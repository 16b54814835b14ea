import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from './Avatar';

interface AvatarStackProps {
  avatarIds: readonly (number | null)[];
  size?: number;
  max?: number;
}

export function AvatarStack({
  avatarIds,
  size = 26,
  max = 4,
}: AvatarStackProps): ReactElement {
  return (
    <View className="flex-row">
      {avatarIds.slice(0, max).map((avatarId, place) => (
        <View
          key={place}
          className={`rounded-full bg-card p-0.5 ${place > 0 ? '-ml-2' : ''}`}>
          <Avatar avatarId={avatarId} size={size} />
        </View>
      ))}
    </View>
  );
}
