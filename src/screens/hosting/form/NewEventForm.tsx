import {StackActions, useNavigation} from '@react-navigation/native';
import {influenceQuorum, type EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {PersonIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {useCreateEvent} from '../../../hooks/hosting';
import {EventFormScreen} from './EventFormScreen';
import {rehearseCreation} from './rehearsal';
import {RepeatRows} from './RepeatRows';
import {useEventForm, type EventFormOptions} from './useEventForm';
import {VenueField} from './VenueField';

interface NewEventFormProps extends Pick<
  EventFormOptions,
  'defaultValues' | 'venues'
> {
  title: string;
  /** A past event whose players are offered for inviting, once this is saved. */
  playersOf?: string;
}

export function NewEventForm({
  title,
  playersOf,
  ...options
}: NewEventFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const create = useCreateEvent();
  const showEvent = ({id: eventId}: EventDetail): void => {
    navigation.dispatch(StackActions.replace('Event', {eventId}));
    if (playersOf) {
      // A step of its own, so that a browser's history holds the event too.
      setTimeout(() => navigation.navigate('Invite', {eventId, playersOf}));
    }
  };
  const state = useEventForm({
    ...options,
    rehearsalAt: rehearseCreation,
    write: create,
    send: ({scope, ...draft}) => create.mutate(draft),
    onSaved: showEvent,
  });
  const {hostPlays, hostClubId} = state.values;
  const isOwn = hostClubId === null;

  return (
    <EventFormScreen
      state={state}
      title={title}
      submitLabel={t(isOwn ? 'hosting.form.create' : 'hosting.form.publish')}
      intro={!isOwn && <VenueField state={state} venues={options.venues} />}
      options={
        <>
          {isOwn && (
            <SwitchRow
              icon={PersonIcon}
              title={t('hosting.ownSeat.label')}
              subtitle={t(
                hostPlays ? 'hosting.ownSeat.on' : 'hosting.ownSeat.off',
              )}
              value={hostPlays}
              onChange={plays => state.change({hostPlays: plays})}
            />
          )}
          <RepeatRows state={state} />
        </>
      }
      note={
        <Text variant="caption" tone="quiet" className="text-center">
          {isOwn ? (
            <InfluenceNote points={state.draft?.durationMin} />
          ) : (
            t('hosting.form.followersHear')
          )}
        </Text>
      }
    />
  );
}

function InfluenceNote({points}: {points?: number}): ReactElement | null {
  return points === undefined ? null : (
    <Trans
      i18nKey="hosting.form.influence"
      values={{points, needed: influenceQuorum}}
      components={{points: <Text variant="smallLabel" tone="link" />}}
    />
  );
}
