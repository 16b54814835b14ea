import {overProblem, type LinkPreview} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {useLinkPreview} from '../../../hooks/inviting/links';
import {useNow} from '../../../hooks/useNow';
import {joinFacts} from '../../../utils/format';
import {formatStart} from '../../../utils/formatTime';
import {InviteNotice} from './InviteNotice';

export function InvitePreview({code}: {code: string}): ReactElement {
  const now = useNow();
  const {data, error} = useLinkPreview(code);
  const problem =
    error?.status === 404 ? error : data && overProblem(data.event, now);

  return data && !problem ? (
    <Invitation {...data} />
  ) : (
    <InviteNotice problem={problem} />
  );
}

function Invitation({from, event, venue}: LinkPreview): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-field bg-violet-soft px-3.5 py-3">
      <Avatar avatarId={from.avatarId} size={48} />
      <View className="flex-1">
        <Text variant="caption" tone="quiet">
          {t('inviting.pending.invitedYouTo', {name: from.displayName})}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" tone="quiet">
          {joinFacts(
            formatStart(event.start, venue.timeZone, useNow()),
            venue.name,
          )}
        </Text>
      </View>
    </View>
  );
}
