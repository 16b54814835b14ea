import {isFull} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FoldedRows} from '../../../components/content/FoldedRows';
import {showToast} from '../../../components/feedback/showToast';
import {useAnswerAll} from '../../../hooks/inviting/answering';
import {ConfirmWriteSheet} from '../../shared/ConfirmWriteSheet';
import type {InvitedDates} from './cards';
import {DateReply} from './DateReply';
import {InvitedBy} from './InvitedBy';
import {ReplyButtons} from './ReplyButtons';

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
      <ReplyToAll dates={dates} />
    </>
  );
}

function ReplyToAll({dates}: {dates: InvitedDates}): ReactElement {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const ids = dates.map(({id}) => id);
  const decline = useAnswerAll('declineInvitation', () =>
    showToast({tone: 'info', title: t('inviting.reply.declined')}),
  );
  const accept = useAnswerAll('acceptInvitation', (count, asked) => {
    const full = asked.length - count;
    showToast({
      tone: count > 0 ? 'success' : 'info',
      title: t('inviting.series.accepted', {count}),
      detail: full > 0 ? t('inviting.series.leftFull', {count: full}) : '',
    });
  });
  const yes = {
    label: t('inviting.series.acceptAll'),
    loading: accept.isPending,
    onPress: () => accept.mutate(ids),
  };
  const no = {
    label: t('inviting.series.declineAll'),
    disabled: accept.isPending,
    onPress: () => setAsking(true),
  };

  return (
    <>
      <ReplyButtons
        yes={dates.every(({event}) => isFull(event)) ? null : yes}
        no={no}
        error={accept.error}
      />
      <ConfirmWriteSheet
        destructive
        open={isAsking}
        title={t('inviting.series.declineTitle', {count: dates.length})}
        message={t('inviting.series.declineMessage')}
        confirmLabel={no.label}
        write={decline}
        onConfirm={() => decline.mutate(ids)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
