import {useLinkTo} from '@react-navigation/native';
import type {Notification} from '@turnout/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tappable} from '../../components/buttons/Tappable';
import {Card} from '../../components/content/Card';
import {Text} from '../../components/Text';
import {useMarkRead} from '../../hooks/notifications/inbox';
import {useNow} from '../../hooks/useNow';
import {useIsOffline} from '../../store/connection';
import {joinFacts} from '../../utils/format';
import {deviceTimeZone, formatTime} from '../../utils/formatTime';
import {kindOf, noticePath, noticeText} from '../../utils/noticeText';
import {WriteFailure} from '../shared/WriteFailure';
import {NoticePicture} from './NoticePicture';

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const isOffline = useIsOffline();
  const markRead = useMarkRead();
  const {sentence, detail, quote} = noticeText(notification, useNow());
  const isUnread = !notification.read && !markRead.isPending;

  function open(): void {
    if (isUnread && !isOffline) {
      markRead.mutate(notification.id);
    }
    linkTo(noticePath(notification));
  }

  return (
    <>
      <Card padding="none">
        <Tappable
          className="flex-row items-start gap-3 rounded-card p-4"
          onPress={open}>
          <NoticePicture notification={notification} />
          <View className="flex-1 gap-0.5">
            <Text
              variant="tag"
              tone={isUnread ? 'link' : 'quiet'}
              className="pr-5">
              {joinFacts(
                t(`notifications.kind.${kindOf(notification)}`),
                formatTime(notification.createdAt, deviceTimeZone()),
              )}
            </Text>
            <Text variant={isUnread ? 'label' : 'body'}>{sentence}</Text>
            {quote && (
              <View className="my-1 self-start rounded-field bg-page px-3 py-2">
                <Text variant="caption">{quote}</Text>
              </View>
            )}
            <Text variant="caption" tone="quiet">
              {detail}
            </Text>
          </View>
        </Tappable>
        {isUnread && (
          <Tappable
            aria-label={t('notifications.markRead', {sentence})}
            disabled={isOffline}
            className="absolute right-0.5 top-0.5 h-touch w-touch items-center justify-center rounded-full"
            onPress={() => markRead.mutate(notification.id)}>
            <View className="h-2.5 w-2.5 rounded-full bg-iris" />
          </Tappable>
        )}
      </Card>
      {isUnread && <WriteFailure write={markRead} />}
    </>
  );
});
