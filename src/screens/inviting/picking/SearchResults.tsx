import {countCharacters, limits, type Candidate} from '@turnout/contract';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SkeletonList} from '../../../components/feedback/SkeletonList';
import {Text} from '../../../components/Text';
import {useNameSearch} from '../../../hooks/inviting/sending';
import {ProblemNotice} from '../../shared/ProblemNotice';
import {CandidateList} from './CandidateList';
import {matchesFor} from './matches';
import type {Draft} from './useDraft';

const groupNames = ['teammates', 'others'] as const;

interface SearchResultsProps {
  eventId: string;
  typed: string;
  teammates: Candidate[];
  draft: Draft;
  onClear(): void;
}

export function SearchResults({
  eventId,
  typed,
  teammates,
  draft,
  onClear,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const search = useNameSearch(eventId, typed);
  const matches = matchesFor(typed, teammates, search);
  const groups = groupNames.filter(name => matches[name].length > 0);
  const isTooShort = countCharacters(typed) < limits.nameSearch.min;
  const hasAnswer = !isTooShort && !search.isSearching && !search.error;

  return (
    <>
      {groups.map(name => (
        <Fragment key={name}>
          <SectionHeader title={t(`inviting.pick.${name}`)} />
          <CandidateList people={matches[name]} draft={draft} />
        </Fragment>
      ))}
      {isTooShort && (
        <Text tone="quiet" className="py-3 text-center">
          {t('inviting.pick.typeMore')}
        </Text>
      )}
      {search.isSearching && <SkeletonList count={1} />}
      <ProblemNotice problem={search.error} onRetry={search.retry} />
      {hasAnswer && groups.length === 0 && (
        <EmptyState
          compact
          illustration="search"
          title={t('inviting.pick.noMatchTitle')}
          message={t('inviting.pick.noMatchMessage')}
          action={{label: t('inviting.pick.backToLink'), onPress: onClear}}
        />
      )}
    </>
  );
}
