import type {ApiError} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ReadFailure} from '../../shared/ReadFailure';
import {isVerdict} from './useFollowLink';

const refusals = [
  {code: 'link_unknown', illustration: 'search'},
  {code: 'link_turned_off', illustration: 'gone'},
  {code: 'event_cancelled', illustration: 'gone'},
  {code: 'event_ended', illustration: 'activities'},
  {code: 'removed_from_event', illustration: 'gone'},
  {code: 'too_many_requests', illustration: 'invitations'},
] as const;

interface LinkRefusalProps {
  error: ApiError;
  onRetry(): void;
}

export function LinkRefusal({error, onRetry}: LinkRefusalProps): ReactElement {
  const {t} = useTranslation();
  const refusal = refusals.find(({code}) => code === error.code);
  if (!refusal) {
    return <ReadFailure error={error} onRetry={onRetry} />;
  }

  return (
    <EmptyState
      illustration={refusal.illustration}
      title={t(`inviting.opening.refusals.${refusal.code}.title`)}
      message={t(`inviting.opening.refusals.${refusal.code}.message`)}
      action={
        isVerdict(error)
          ? undefined
          : {label: t('common.retry'), onPress: onRetry}
      }
    />
  );
}
