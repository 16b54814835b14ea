import type {ReactElement} from 'react';
import {View} from 'react-native';
import {brand} from '../../theme/palette';
import {Gradient} from '../artwork/Gradient';
import {Icon} from '../icons/Icon';
import {PersonIcon} from '../icons/icons';
import {avatarPictures} from './avatarPictures';

const RING_GAP = 2;

interface AvatarProps {
  /** Null for a former member. */
  avatarId: number | null;
  size?: number;
  ring?: boolean;
}

/** Decorative: the name beside it, or the control around it, says who this is. */
export function Avatar({
  avatarId,
  size = 42,
  ring = false,
}: AvatarProps): ReactElement {
  if (!ring) {
    return <Portrait avatarId={avatarId} size={size} />;
  }

  const ringWidth = Math.max(2, Math.round(size / 26));
  return (
    <View
      className="overflow-hidden rounded-full"
      style={{width: size, height: size, padding: ringWidth}}>
      <Gradient from={brand.lime} to={brand.iris} />
      <View className="rounded-full bg-card" style={{padding: RING_GAP}}>
        <Portrait
          avatarId={avatarId}
          size={size - 2 * (ringWidth + RING_GAP)}
        />
      </View>
    </View>
  );
}

function Portrait({
  avatarId,
  size,
}: {
  avatarId: number | null;
  size: number;
}): ReactElement {
  const Picture = avatarId === null ? undefined : avatarPictures[avatarId];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-hairline"
      style={{width: size, height: size}}>
      {Picture ? (
        <Picture width={size} height={size} />
      ) : (
        <Icon icon={PersonIcon} size={size * 0.55} color="faint" />
      )}
    </View>
  );
}
