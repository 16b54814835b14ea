import {
  overProblem,
  type EventDetail,
  type Person,
  type SentInvitation,
} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {FoldedRows} from '../../../components/content/FoldedRows';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {Pages} from '../../../hooks/api/usePages';
import {useNow} from '../../../hooks/useNow';
import {PersonSheet} from '../../people/PersonSheet';
import {PagedList} from '../../shared/PagedList';
import {AnswerRow, type AnswerActions} from './AnswerRow';
import {AnswerTally} from './AnswerTally';
import {groupByAnswer, type AnswerGroup} from './groups';
import {TakeBackSheet} from './TakeBackSheet';

interface AnswerListProps {
  event: EventDetail;
  answers: Pages<SentInvitation>;
  /** Given while the reader may still invite. */
  onInvite?(): void;
}

export function AnswerList({
  event,
  answers,
  onInvite,
}: AnswerListProps): ReactElement {
  const {t} = useTranslation();
  const isOver = overProblem(event, useNow()) !== null;
  const [opened, setOpened] = useState<Person | null>(null);
  const [unwanted, setUnwanted] = useState<SentInvitation | null>(null);
  const sent = answers.data;

  return (
    <>
      <PagedList
        pages={answers}
        rows={sent && groupByAnswer(sent)}
        keyExtractor={({answer}) => answer}
        renderItem={({item}) => (
          <Group
            {...item}
            onOpen={setOpened}
            onTakeBack={isOver ? null : setUnwanted}
          />
        )}
        ListHeaderComponent={
          sent?.length ? <AnswerTally event={event} sent={sent} /> : null
        }
        contentContainerClassName="grow gap-3 px-gutter pb-6 pt-1"
        empty={
          <EmptyState
            illustration="invitations"
            title={t('inviting.answers.emptyTitle')}
            message={t('inviting.answers.emptyMessage')}
            action={onInvite && {label: t('inviting.title'), onPress: onInvite}}
          />
        }
      />
      <PersonSheet person={opened} onClose={() => setOpened(null)} />
      <TakeBackSheet invitation={unwanted} onClose={() => setUnwanted(null)} />
    </>
  );
}

function Group({
  answer,
  invitations,
  ...actions
}: AnswerGroup & AnswerActions): ReactElement {
  const {t} = useTranslation();
  const title = t(`inviting.answers.kinds.${answer}`);

  return (
    <View role="group" aria-label={title} className="gap-2">
      <SectionHeader title={title} />
      <Card padding="rows">
        <FoldedRows shownAtFirst={10}>
          {invitations.map(invitation => (
            <AnswerRow
              key={invitation.id}
              invitation={invitation}
              {...actions}
            />
          ))}
        </FoldedRows>
      </Card>
    </View>
  );
}
