import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {Read} from '../../../hooks/api/useRead';
import {usePastGames} from '../../../hooks/inviting/sending';
import {Pending} from '../../shared/Pending';
import {CandidateList} from './CandidateList';
import {GameChip} from './GameChip';
import {without} from './selection';
import {SideScroller} from './SideScroller';
import type {Draft} from './useDraft';

interface TeammatesProps {
  teammates: Read<'listTeammates'>;
  draft: Draft;
}

/** What shows before any typing: the people one has played with, and when. */
export function Teammates({teammates, draft}: TeammatesProps): ReactElement {
  const {t} = useTranslation();
  const pastGames = usePastGames();
  const people = teammates.data?.items;
  if (!people || pastGames.isPending) {
    return <Pending compact read={teammates} />;
  }

  const settled = people.filter(person => !draft.canTake(person));
  const games = (pastGames.data?.items ?? [])
    .map(game => ({
      ...game,
      players: without(game.players, settled),
    }))
    .filter(({players}) => players.length > 0);
  const unasked = people.filter(({standing}) => standing === null);

  if (people.length === 0 && games.length === 0) {
    return (
      <EmptyState
        illustration="invitations"
        title={t('inviting.pick.emptyTitle')}
        message={t('inviting.pick.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('inviting.pick.teammates')} className="mt-1" />
      {games.length > 0 && (
        <SideScroller label={t('inviting.pick.games')}>
          {games.map(game => (
            <GameChip key={game.id} game={game} draft={draft} />
          ))}
        </SideScroller>
      )}
      {people.length > 0 && (
        <CandidateList
          people={[...unasked, ...without(people, unasked)]}
          draft={draft}
        />
      )}
    </>
  );
}
