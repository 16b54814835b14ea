import type {Category} from '@turnout/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {PinIcon} from '../../../components/icons/icons';
import {IconTile} from '../../../components/icons/IconTile';
import {categoryLooks} from '../../../components/icons/looks';
import {Text} from '../../../components/Text';
import {shadows} from '../../../theme/shadows';
import {formatNumber} from '../../../utils/format';

// Each is drawn inside a box that holds its badge and shadow, as Android clips to it.

export function VenuePin(): ReactElement {
  return (
    <View className="h-touch w-touch items-center justify-center">
      <View
        className="rounded-full border-2 border-snow/40 bg-card p-1"
        style={shadows.pin}>
        <Icon icon={PinIcon} size={16} color="quiet" />
      </View>
    </View>
  );
}

interface EventPinProps {
  category: Category;
  count: number;
  isFinished: boolean;
}

export function EventPin({
  category,
  count,
  isFinished,
}: EventPinProps): ReactElement {
  const {icon, fill} = categoryLooks[category];

  return (
    <View className="h-[52px] w-[52px] items-center justify-center">
      <View className="rounded-full bg-snow p-[3px]" style={shadows.pin}>
        <View className={isFinished ? 'opacity-50' : ''}>
          <IconTile
            round
            icon={icon}
            fill={isFinished ? 'hairline' : fill}
            size={35}
          />
        </View>
      </View>
      {count > 1 && (
        <View
          className={`absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full px-1 ${isFinished ? 'bg-quiet' : 'bg-ink'}`}>
          <Text variant="tag" tone="onInk" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterPin({count}: {count: number}): ReactElement {
  return (
    <View className="rounded-full bg-lime/60 p-1.5">
      <View className="h-9 min-w-9 items-center justify-center rounded-full bg-night px-2">
        <Text variant="smallLabel" tone="snow" allowFontScaling={false}>
          {formatNumber(count)}
        </Text>
      </View>
    </View>
  );
}

export function OwnPosition(): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-iris/25">
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-snow bg-iris" />
    </View>
  );
}
