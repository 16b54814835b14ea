import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../icons/Icon';
import {OfflineIcon} from '../icons/icons';
import {Text} from '../Text';
import {useAnnouncement} from './useAnnouncement';

/** A slim strip for the very top of the window; it reaches under the status bar. */
export function Banner({message}: {message: string}): ReactElement {
  const {top} = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View role="alert" className="bg-yellow-soft" style={{paddingTop: top}}>
      <View className="flex-row items-center justify-center gap-2 px-gutter py-2">
        <Icon icon={OfflineIcon} size={16} color="warning" />
        <Text variant="smallLabel" className="shrink">
          {message}
        </Text>
      </View>
    </View>
  );
}
