import type {Problem} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {problemText} from '../../utils/problemText';

interface ProblemNoticeProps {
  problem: Problem | null;
  onRetry?(): unknown;
}

/** Why one part of a screen failed, while the rest of it works. */
export function ProblemNotice({
  problem,
  onRetry,
}: ProblemNoticeProps): ReactElement | null {
  const {t} = useTranslation();

  return (
    problem && (
      <Notice
        tone="error"
        message={problemText(problem)}
        action={onRetry && {label: t('common.retry'), onPress: onRetry}}
      />
    )
  );
}
