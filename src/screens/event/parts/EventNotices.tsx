import {StackActions, useNavigation} from '@react-navigation/native';
import {isBarred, type EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useNow} from '../../../hooks/useNow';
import {problemText} from '../../../utils/problemText';
import {nextStep, standingIn} from '../standing';

/** What the reader should know before anything else. */
export function EventNotices({event}: {event: EventDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const standing = standingIn(event);
  const step = nextStep(event, standing, useNow());
  const {cancelReason: reason, myClash, myRegistration} = event;

  if (event.status === 'cancelled') {
    const message = reason
      ? t('event.notice.cancelledBecause', {reason})
      : problemText({code: 'event_cancelled'});
    return <Notice tone="error" message={message} />;
  }
  if (isBarred(standing)) {
    const message = problemText({code: 'removed_from_event'});
    return <Notice tone="warning" message={message} />;
  }
  if (standing.registration === 'no_show') {
    return <Notice message={t('event.notice.missed')} />;
  }
  return (
    <>
      {step === 'wait' && (
        <Notice
          message={t('event.notice.waiting', {
            place: myRegistration?.waitingPlace,
          })}
        />
      )}
      {myClash && step && step !== 'checkOut' && (
        <Notice
          tone="warning"
          message={t('event.notice.clash', {title: myClash.title})}
          action={{
            label: t('event.notice.viewClash'),
            onPress: () =>
              navigation.dispatch(
                StackActions.push('Event', {eventId: myClash.id}),
              ),
          }}
        />
      )}
    </>
  );
}
