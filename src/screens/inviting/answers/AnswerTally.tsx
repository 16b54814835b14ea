import type {Answer, EventDetail, SentInvitation} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {Text} from '../../../components/Text';
import {fills, type Fill} from '../../../theme/fills';
import {formatNumber} from '../../../utils/format';
import {spotsText} from '../../../utils/seatText';
import {groupByAnswer} from './groups';

const answerFills: Record<Answer, Fill> = {
  going: 'lime',
  waiting: 'yellow',
  no_answer: 'violet',
  declined: 'pink',
  left: 'orange',
};

interface AnswerTallyProps {
  event: EventDetail;
  sent: SentInvitation[];
}

export function AnswerTally({event, sent}: AnswerTallyProps): ReactElement {
  const {t} = useTranslation();
  const counts = groupByAnswer(sent).map(({answer, invitations}) => ({
    answer,
    count: invitations.length,
    fill: fills[answerFills[answer]].className,
  }));

  return (
    <Card className="gap-3">
      <SectionHeader
        title={t(
          event.organizer
            ? 'inviting.answers.invited'
            : 'inviting.answers.invitedByMe',
          {count: sent.length},
        )}
        note={spotsText(event) ?? undefined}
      />
      <View aria-hidden className="h-3 flex-row gap-1">
        {counts.map(({answer, count, fill}) => (
          <View
            key={answer}
            className={`min-w-3 rounded-full ${fill}`}
            style={{flexGrow: count}}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-2">
        {counts.map(({answer, count, fill}) => (
          <View key={answer} accessible>
            <View className="flex-row items-center gap-1.5">
              <View className={`h-2.5 w-2.5 rounded-full ${fill}`} />
              <Text variant="heading">{formatNumber(count)}</Text>
            </View>
            <Text variant="caption" tone="quiet">
              {t(`inviting.answers.kinds.${answer}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
