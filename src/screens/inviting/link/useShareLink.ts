import {toLocalDay, type EventDetail, type Link} from '@turnout/contract';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/showToast';
import {useServices} from '../../../hooks/useServices';
import {formatDay, formatTime} from '../../../utils/formatTime';

interface LinkSharing {
  share(): void;
  copy(): void;
}

export function useShareLink(
  {title, start, venue}: EventDetail,
  {url, code}: Link,
): LinkSharing {
  const {t} = useTranslation();
  const {sharing} = useServices().device;
  // Never "Today": the message may be read on another day.
  const when = t('format.dayAndTime', {
    day: formatDay(toLocalDay(start, venue.timeZone)),
    time: formatTime(start, venue.timeZone),
  });
  const message = t('inviting.link.message', {title, venue: venue.name, when});

  const sayCopied = (): void => showToast({title: t('inviting.link.copied')});
  const offerCode = (): void =>
    showToast({
      tone: 'error',
      title: t('inviting.link.notShared'),
      detail: t('inviting.link.notSharedDetail', {code}),
    });

  return {
    share: () =>
      void sharing
        .shareLink({title, message, url})
        .then(outcome => outcome === 'copied' && sayCopied(), offerCode),
    copy: () => void sharing.copy(url).then(sayCopied, offerCode),
  };
}
