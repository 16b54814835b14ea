import {limits, type InviteResult, type List} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import type {useInvite} from '../../../hooks/inviting/sending';
import {ProblemNotice} from '../../shared/ProblemNotice';
import {WriteButton} from '../../shared/WriteButton';
import {ChosenPeople} from './ChosenPeople';
import type {PersonResult} from './ResultsSheet';
import type {Draft} from './useDraft';

interface SendFooterProps {
  draft: Draft;
  /** Held by the screen, so that it outlives a look at the answers. */
  invite: ReturnType<typeof useInvite>;
  onSent(results: PersonResult[]): void;
}

export function SendFooter({
  draft,
  invite,
  onSent,
}: SendFooterProps): ReactElement {
  const {t} = useTranslation();
  const {people, scope} = draft;
  const limit = limits.inviteesAtOnce;

  const onSuccess = ({items}: List<InviteResult>): void => {
    draft.remove(people);
    onSent(
      people.flatMap(person =>
        items
          .filter(({userId}) => userId === person.id)
          .map(({result}) => ({person, result})),
      ),
    );
  };
  const send = (): void =>
    invite.mutate({userIds: people.map(({id}) => id), scope}, {onSuccess});

  return (
    <>
      {people.length === limit && (
        <Notice message={t('inviting.pick.limit', {limit})} />
      )}
      <ProblemNotice problem={invite.error} />
      {people.length > 0 && <ChosenPeople draft={draft} />}
      <WriteButton
        label={t('inviting.pick.send', {count: people.length})}
        disabled={people.length === 0}
        loading={invite.isPending}
        onPress={send}
      />
    </>
  );
}
