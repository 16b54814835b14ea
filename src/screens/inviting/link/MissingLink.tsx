import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {Notice} from '../../../components/feedback/Notice';
import {Skeleton} from '../../../components/feedback/Skeleton';
import {LinkIcon} from '../../../components/icons/icons';
import type {Read} from '../../../hooks/api/useRead';
import {useCreateLink} from '../../../hooks/inviting/links';
import {useIsOffline} from '../../../store/connection';
import {ProblemNotice} from '../../shared/ProblemNotice';
import {WriteButton} from '../../shared/WriteButton';
import {WriteFailure} from '../../shared/WriteFailure';

interface MissingLinkProps {
  eventId: string;
  status: Read<'getLink'>;
}

/** Makes the first link by itself; after one was turned off, only when asked. */
export function MissingLink({eventId, status}: MissingLinkProps): ReactElement {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const create = useCreateLink(eventId);
  const {mutate: makeLink} = create;
  // A stored answer may be from before the link was turned off.
  const isFresh = status.isSuccess && status.isFetchedAfterMount;
  const needsFirstLink = isFresh && !status.data.turnedOff && !isOffline;

  useEffect(() => {
    if (needsFirstLink) {
      makeLink();
    }
  }, [needsFirstLink, makeLink]);

  if (status.data?.turnedOff) {
    return (
      <Card padding="rows">
        <InfoRow
          icon={LinkIcon}
          title={t('inviting.link.offTitle')}
          subtitle={t('inviting.link.offMessage')}
          trailing={
            <WriteButton
              size="small"
              variant="soft"
              label={t('inviting.link.makeNew')}
              loading={create.isPending}
              onPress={makeLink}
            />
          }
        />
        <WriteFailure write={create} />
      </Card>
    );
  }
  if (isOffline) {
    return <Notice message={t('inviting.link.offline')} />;
  }
  const error = status.error ?? create.error;
  return error ? (
    <ProblemNotice
      problem={error}
      onRetry={status.error ? status.refetch : makeLink}
    />
  ) : (
    <Skeleton className="h-[118px] rounded-card" />
  );
}
