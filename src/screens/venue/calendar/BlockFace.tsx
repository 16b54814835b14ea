import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {IconTile} from '../../../components/icons/IconTile';
import type {Look} from '../../../components/icons/looks';
import {AvatarStack} from '../../../components/people/AvatarStack';
import {Text} from '../../../components/Text';
import {fills} from '../../../theme/fills';
import {Hatching} from './Hatching';

const TWO_LINES = 43;
const THREE_LINES = 84;
const TILE_ROOM = 30;
const WORD_LINE = 13;

interface FaceProps {
  title: string;
  detail: string;
  look: Look;
  height: number;
  hatched?: boolean;
  avatarIds?: number[];
}

/** A block in a day's grid, which says as much as its height has room for. */
export function WideFace({
  title,
  detail,
  look,
  height,
  hatched = false,
  avatarIds = [],
}: FaceProps): ReactElement {
  const room = height / useWindowDimensions().fontScale;
  const isSlim = room < TWO_LINES;

  return (
    <View
      className={`flex-1 overflow-hidden rounded-xl px-2.5 ${fills[look.softFill].className}`}>
      {hatched && <Hatching />}
      <View
        className={`flex-row items-center gap-2 ${room < THREE_LINES ? 'flex-1' : 'pt-2.5'}`}>
        <IconTile icon={look.icon} fill={look.fill} size={isSlim ? 20 : 30} />
        <View
          className={`flex-1 ${isSlim ? 'flex-row items-center gap-2' : ''}`}>
          <Text
            variant={isSlim ? 'smallLabel' : 'label'}
            numberOfLines={1}
            className="shrink">
            {title}
          </Text>
          <Text
            variant="caption"
            tone="quiet"
            numberOfLines={1}
            className={isSlim ? 'flex-1' : ''}>
            {detail}
          </Text>
        </View>
      </View>
      {room >= THREE_LINES && (
        <View className="pl-9 pt-1">
          <AvatarStack avatarIds={avatarIds} size={22} />
        </View>
      )}
    </View>
  );
}

/** A block in a week's grid, with a word of its title on each line that fits. */
export function NarrowFace({
  title,
  look,
  height,
  hatched = false,
}: FaceProps): ReactElement {
  const lineHeight = WORD_LINE * useWindowDimensions().fontScale;
  const lines = Math.max(0, Math.floor((height - TILE_ROOM) / lineHeight));
  const words = title
    .replace(/(\S{4}-)/g, '$1 ')
    .split(/\s+/)
    .slice(0, lines);

  return (
    <View
      className={`flex-1 items-center overflow-hidden rounded-lg ${lines > 0 ? 'pt-1' : 'justify-center'} ${fills[look.softFill].className}`}>
      {hatched && <Hatching />}
      <IconTile icon={look.icon} fill={look.fill} size={20} />
      {words.map((word, line) => (
        <Text
          key={line}
          variant="tiny"
          numberOfLines={1}
          className="top-0.5 max-w-full">
          {word}
        </Text>
      ))}
    </View>
  );
}
