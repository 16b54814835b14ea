import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckCircleIcon} from '../../components/icons/icons';
import {Text} from '../../components/Text';
import {useMarkAllRead, useUnreadCount} from '../../hooks/notifications/inbox';
import {WriteButton} from '../shared/WriteButton';
import {WriteFailure} from '../shared/WriteFailure';

export function UnreadSummary(): ReactElement {
  const {t} = useTranslation();
  const count = useUnreadCount();
  const markAllRead = useMarkAllRead();

  return (
    <View className="-my-1 gap-1">
      <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="status" tone="quiet">
          {t('notifications.unread', {count})}
        </Text>
        {count > 0 && (
          <WriteButton
            size="small"
            variant="card"
            icon={CheckCircleIcon}
            label={t('notifications.markAllRead')}
            loading={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )}
      </View>
      <WriteFailure write={markAllRead} />
    </View>
  );
}
