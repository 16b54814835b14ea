import {rewardImageIds, type RewardImageId} from '@turnout/contract';
import type {ReactElement} from 'react';
import type {Glyph} from '../../../components/icons/Icon';
import {
  BadgeIcon,
  BottleIcon,
  CoffeeIcon,
  CrownIcon,
  FlameIcon,
  GiftIcon,
  MedalIcon,
  ShirtIcon,
  StarIcon,
  TicketIcon,
} from '../../../components/icons/icons';
import {IconTile} from '../../../components/icons/IconTile';
import type {Fill} from '../../../theme/fills';

const pictures: Record<RewardImageId, {icon: Glyph; fill: Fill}> = {
  badge: {icon: BadgeIcon, fill: 'lime'},
  star: {icon: StarIcon, fill: 'violet'},
  flame: {icon: FlameIcon, fill: 'orange'},
  medal: {icon: MedalIcon, fill: 'sky'},
  crown: {icon: CrownIcon, fill: 'yellow'},
  ticket: {icon: TicketIcon, fill: 'yellow'},
  bottle: {icon: BottleIcon, fill: 'sky'},
  shirt: {icon: ShirtIcon, fill: 'violet'},
  coffee: {icon: CoffeeIcon, fill: 'orange'},
  gift: {icon: GiftIcon, fill: 'pink'},
};

interface RewardPictureProps {
  imageId: string;
  size?: number;
  locked?: boolean;
}

export function RewardPicture({
  imageId,
  size,
  locked = false,
}: RewardPictureProps): ReactElement {
  const {icon, fill} =
    pictures[rewardImageIds.find(id => id === imageId) ?? 'gift'];

  return <IconTile icon={icon} fill={locked ? 'page' : fill} size={size} />;
}
