import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../buttons/Button';
import {Icon} from '../icons/Icon';
import {CheckCircleIcon, InfoIcon, WarningIcon} from '../icons/icons';
import {Text} from '../Text';
import {useAnnouncement} from './useAnnouncement';

const tones = {
  error: {
    className: 'bg-danger-soft',
    color: 'danger',
    icon: WarningIcon,
    role: 'alert',
  },
  warning: {
    className: 'bg-yellow-soft',
    color: 'warning',
    icon: WarningIcon,
    role: 'status',
  },
  info: {
    className: 'bg-violet-soft',
    color: 'ink',
    icon: InfoIcon,
    role: 'status',
  },
  success: {
    className: 'bg-lime-soft',
    color: 'ink',
    icon: CheckCircleIcon,
    role: 'status',
  },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof tones;
  action?: ButtonProps;
  className?: string;
}

export function Notice({
  message,
  tone = 'info',
  action,
  className = '',
}: NoticeProps): ReactElement {
  const look = tones[tone];
  useAnnouncement(message);

  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-field px-3.5 py-1 ${look.className} ${className}`}>
      <View className="grow basis-48 flex-row items-center gap-2.5 py-2">
        <Icon icon={look.icon} color={look.color} />
        <Text role={look.role} tone={look.color} className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          size="small"
          variant="card"
          className="max-w-full"
          {...action}
        />
      )}
    </View>
  );
}
