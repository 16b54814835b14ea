import type {Problem} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {problemText} from '../../../utils/problemText';

/** Says that an invitation is waiting, or why it no longer is. */
export function InviteNotice({
  problem,
}: {
  problem?: Problem | null;
}): ReactElement {
  const {t} = useTranslation();

  return (
    <Notice
      // As tall as the invitation, so that the form below holds still.
      className="min-h-[80px] content-center"
      tone={problem ? 'warning' : 'info'}
      message={problem ? problemText(problem) : t('inviting.pending.waiting')}
    />
  );
}
