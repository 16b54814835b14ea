import {isFull} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {showToast} from '../../../components/feedback/showToast';
import {useAnswerAll} from '../../../hooks/invitations';
import {FoldedRows} from '../FoldedRows';
import type {InvitedDates} from './cards';
import {DateReply} from './DateReply';
import {InvitedBy} from './InvitedBy';
import {ReplyButtons, type Reply} from './ReplyButtons';

function useSeriesReply(dates: InvitedDates): Reply {
  const {t} = useTranslation();
  const ids = dates.map(({id}) => id);
  const accept = useAnswerAll('acceptInvitation', (count, asked) =>
    showToast({
      tone: count > 0 ? 'success' : 'info',
      title: t('inviting.series.accepted', {count}),
      detail:
        count < asked.length
          ? t('inviting.series.leftFull', {count: asked.length - count})
          : undefined,
    }),
  );
  const decline = useAnswerAll('declineInvitation', () =>
    showToast({tone: 'info', title: t('inviting.reply.declined')}),
  );
  const buttonFor = (
    label: string,
    write: typeof accept,
    other: typeof accept,
  ): Reply['no'] => ({
    label,
    loading: write.isPending,
    disabled: other.isPending,
    onPress() {
      other.reset();
      write.mutate(ids);
    },
  });

  return {
    yes: dates.every(({event}) => isFull(event))
      ? null
      : buttonFor(t('inviting.series.acceptAll'), accept, decline),
    no: buttonFor(t('inviting.series.declineAll'), decline, accept),
    error: accept.error ?? decline.error,
  };
}

export function SeriesReply({dates}: {dates: InvitedDates}): ReactElement {
  const {t} = useTranslation();

  return (
    <>
      <InvitedBy
        sender={dates[0].from}
        note={t('inviting.series.dates', {count: dates.length})}
      />
      <View className="gap-1.5">
        <FoldedRows shownAtFirst={3}>
          {dates.map(date => (
            <DateReply key={date.id} invitation={date} />
          ))}
        </FoldedRows>
      </View>
      <ReplyButtons {...useSeriesReply(dates)} />
    </>
  );
}
