import type {Category, PointKind} from '@turnout/contract';
import type {Fill} from '../../theme/fills';
import type {Glyph} from './Icon';
import {
  DumbbellIcon,
  FlagIcon,
  FloorballIcon,
  HeartIcon,
  MegaphoneIcon,
} from './icons';

export interface Look {
  fill: Fill;
  softFill: Fill;
  icon: Glyph;
}

export const categoryLooks: Record<Category, Look> = {
  play: {fill: 'lime', softFill: 'limeSoft', icon: FloorballIcon},
  training: {fill: 'sky', softFill: 'skySoft', icon: DumbbellIcon},
  home_game: {fill: 'orange', softFill: 'orangeSoft', icon: FlagIcon},
  volunteer: {fill: 'pink', softFill: 'pinkSoft', icon: HeartIcon},
};

export const pointKindLooks: Record<PointKind, Look> = {
  play: categoryLooks.play,
  influence: {fill: 'violet', softFill: 'violetSoft', icon: MegaphoneIcon},
  support: {fill: 'orange', softFill: 'orangeSoft', icon: HeartIcon},
};
