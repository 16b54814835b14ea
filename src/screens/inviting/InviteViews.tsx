import {inviteProblem, type EventDetail, type Person} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAnswers, useInvite} from '../../hooks/inviting/sending';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {DraftGuard} from '../shared/DraftGuard';
import {AnswerList} from './answers/AnswerList';
import {InvitingClosed} from './picking/InvitingClosed';
import {PeoplePicker} from './picking/PeoplePicker';
import {ResultsSheet, type PersonResult} from './picking/ResultsSheet';
import {SendFooter} from './picking/SendFooter';
import {useDraft} from './picking/useDraft';

const views = ['invite', 'answers'] as const;

interface InviteViewsProps extends ScreenProps<'Invite'> {
  event: EventDetail;
  preselected: Person[];
}

export function InviteViews({
  event,
  preselected,
  route,
  navigation,
}: InviteViewsProps): ReactElement {
  const {t} = useTranslation();
  const answers = useAnswers(event.id);
  const invite = useInvite(event.id);
  const draft = useDraft(preselected);
  const [results, setResults] = useState<PersonResult[]>([]);
  const problem = inviteProblem(event, event.organizer !== null, useNow());
  const shown = views.find(view => view === route.params.show) ?? 'invite';
  const isPicking = shown === 'invite' && !problem;
  const count = answers.data?.length ?? 0;

  const show = (view: typeof shown): void => {
    navigation.setParams({show: view});
    if (view === 'answers') {
      // A decline sends no notification that would have refreshed them.
      void answers.refetch();
    }
  };
  const showResults = (sent: PersonResult[]): void => {
    setResults(sent);
    // Or a reload would choose the same players again.
    navigation.setParams({playersOf: undefined});
  };

  return (
    <StackScreen
      title={t('inviting.title')}
      onBack={navigation.goBack}
      glow="violet"
      scroll={false}
      footer={
        isPicking && (
          <SendFooter draft={draft} invite={invite} onSent={showResults} />
        )
      }>
      <SegmentedControl
        label={t('inviting.views.label')}
        options={views.map(value => ({
          value,
          label: t(`inviting.views.${value}`, {count}),
        }))}
        value={shown}
        onChange={show}
        className="mx-gutter mb-2 mt-1"
      />
      {isPicking && <PeoplePicker event={event} draft={draft} />}
      {shown === 'invite' && problem && <InvitingClosed problem={problem} />}
      {shown === 'answers' && (
        <AnswerList
          event={event}
          answers={answers}
          onInvite={problem ? undefined : () => show('invite')}
        />
      )}
      <ResultsSheet
        results={results}
        onClose={() => setResults([])}
        onSeeAnswers={() => show('answers')}
        onDone={navigation.goBack}
      />
      <DraftGuard active={draft.isDirty && !problem} />
    </StackScreen>
  );
}
