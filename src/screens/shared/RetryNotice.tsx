import type {ApiError} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {problemText} from '../../utils/problemText';

interface RetryNoticeProps {
  error: ApiError;
  onRetry(): unknown;
}

/** Why one part of a screen failed, while the rest of it works. */
export function RetryNotice({error, onRetry}: RetryNoticeProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Notice
      tone="error"
      message={problemText(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
