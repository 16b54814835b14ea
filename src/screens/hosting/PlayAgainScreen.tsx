import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../hooks/event/detail';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {PendingScreen} from '../shared/PendingScreen';
import {NewEventForm} from './form/NewEventForm';
import {rematchValues} from './form/values';
import {canPlayAgain} from './PlayAgainButton';
import {RefusedScreen} from './RefusedScreen';

export function PlayAgainScreen({
  route,
}: ScreenProps<'PlayAgain'>): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const read = useEvent(route.params.eventId);
  const event = read.data;
  const title = t('hosting.playAgain');
  if (!event) {
    return <PendingScreen title={title} read={read} />;
  }

  return canPlayAgain(event, now) ? (
    <NewEventForm
      key={event.id}
      title={t('hosting.form.againAt', {venue: event.venue.name})}
      venues={[event.venue]}
      defaultValues={rematchValues(event, now)}
      playersOf={event.id}
    />
  ) : (
    <RefusedScreen title={title} reason={t('hosting.form.notRepeatable')} />
  );
}
