import {overProblem, type Problem} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../hooks/event/detail';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {problemText} from '../../utils/problemText';
import {PendingScreen} from '../shared/PendingScreen';
import {EditEventForm} from './form/EditEventForm';
import {RefusedScreen} from './RefusedScreen';

export function EditEventScreen({
  route,
  navigation,
}: ScreenProps<'EditEvent'>): ReactElement {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const [openedAt] = useState(useNow());
  const read = useEvent(eventId);
  const event = read.data;
  const title = t('hosting.form.edit');
  if (!event) {
    return <PendingScreen title={title} read={read} />;
  }
  const problem: Problem | null = event.organizer
    ? overProblem(event, openedAt)
    : {code: 'not_organizer'};

  return problem ? (
    <RefusedScreen title={title} reason={problemText(problem)} />
  ) : (
    <EditEventForm
      key={event.id}
      event={event}
      onDone={() => navigation.popTo('Event', {eventId})}
    />
  );
}
