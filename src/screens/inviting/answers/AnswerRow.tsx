import type {Person, SentInvitation} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {Tag} from '../../../components/content/Tag';
import {showToast} from '../../../components/feedback/showToast';
import {CloseIcon} from '../../../components/icons/icons';
import {useNudge} from '../../../hooks/inviting/sending';
import {useMe} from '../../../hooks/useMe';
import {useIsOffline} from '../../../store/connection';
import {PersonRow} from '../../people/PersonRow';
import {WriteButton} from '../../shared/WriteButton';
import {WriteFailure} from '../../shared/WriteFailure';

export interface AnswerActions {
  onOpen(person: Person): void;
  /** Null once the event is over, when there is nothing left to chase. */
  onTakeBack: ((invitation: SentInvitation) => void) | null;
}

export function AnswerRow({
  invitation,
  onOpen,
  onTakeBack,
}: AnswerActions & {invitation: SentInvitation}): ReactElement {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {id, from, to, answer, nudged} = invitation;
  const nudge = useNudge(id);
  const name = to.displayName;
  const sentBy =
    useMe().id === from.id
      ? t('inviting.answers.invitedByYou')
      : t('inviting.answers.invitedBy', {name: from.displayName});
  const onSuccess = (): void =>
    showToast({title: t('inviting.answers.nudge.done', {name})});

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <PersonRow
          person={to}
          subtitle={sentBy}
          trailing={null}
          className="grow basis-32"
          onPress={() => onOpen(to)}
        />
        {answer === 'no_answer' && onTakeBack && (
          <View className="-mr-2.5 flex-row items-center">
            {nudged ? (
              <Tag label={t('inviting.answers.nudge.state')} />
            ) : (
              <WriteButton
                size="small"
                variant="soft"
                label={t('inviting.answers.nudge.action')}
                aria-label={t('inviting.answers.nudge.named', {name})}
                loading={nudge.isPending}
                onPress={() => nudge.mutate(undefined, {onSuccess})}
              />
            )}
            <IconButton
              variant="plain"
              icon={CloseIcon}
              label={t('inviting.answers.takeBack.named', {name})}
              disabled={isOffline}
              onPress={() => onTakeBack(invitation)}
            />
          </View>
        )}
      </View>
      <WriteFailure write={nudge} />
    </>
  );
}
