import type {ReactElement} from 'react';
import {View} from 'react-native';
import Toast from 'react-native-toast-message';
import {shadows} from '../../theme/shadows';
import {InfoRow} from '../content/InfoRow';
import {BellIcon, CheckIcon, WarningIcon} from '../icons/icons';
import {IconTile} from '../icons/IconTile';
import type {ToastContent} from './showToast';
import {useAnnouncement} from './useAnnouncement';

const tiles = {
  success: {icon: CheckIcon, fill: 'lime'},
  error: {icon: WarningIcon, fill: 'dangerSoft'},
  info: {icon: BellIcon, fill: 'violet'},
} as const;

export function ToastCard({
  title,
  detail,
  tone = 'success',
  onPress,
}: ToastContent): ReactElement {
  useAnnouncement(title);

  const open = (): void => {
    Toast.hide();
    onPress?.();
  };

  return (
    // One that only informs lets taps through to the header under it.
    <View className={`w-full px-3 ${onPress ? '' : '!pointer-events-none'}`}>
      <View
        role="alert"
        className="rounded-card border border-hairline bg-card px-3.5 py-1.5"
        style={shadows.floating}>
        <InfoRow
          title={title}
          subtitle={detail}
          leading={<IconTile round size={36} {...tiles[tone]} />}
          onPress={onPress && open}
        />
      </View>
    </View>
  );
}
