import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gradient} from '../../../components/artwork/Gradient';
import {Icon} from '../../../components/icons/Icon';
import {BoltIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {brand} from '../../../theme/palette';

export function LevelMedal({level}: {level: number}): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-full p-2">
      <Gradient from={brand.lime} to={brand.iris} />
      <View className="h-32 w-32 items-center justify-center rounded-full bg-night">
        <Icon icon={BoltIcon} size={26} color="lime" />
        <Text
          variant="display"
          tone="snow"
          allowFontScaling={false}
          style={{fontSize: 56, lineHeight: 68}}>
          {level}
        </Text>
      </View>
    </View>
  );
}
