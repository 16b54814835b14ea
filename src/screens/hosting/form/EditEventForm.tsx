import {
  isScheduleFrozen,
  timeChanged,
  type EventDetail,
} from '@turnout/contract';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/showToast';
import {Text} from '../../../components/Text';
import {useEditEvent} from '../../../hooks/hosting';
import {useNow} from '../../../hooks/useNow';
import {ScopeChoice} from '../ScopeChoice';
import {EventFormScreen} from './EventFormScreen';
import {rehearseEdit} from './rehearsal';
import {useEventForm} from './useEventForm';
import {changedFields, valuesOf, type ParsedForm} from './values';

interface EditEventFormProps {
  event: EventDetail;
  onDone(): void;
}

export function EditEventForm({
  event,
  onDone,
}: EditEventFormProps): ReactElement {
  const {t} = useTranslation();
  const edit = useEditEvent(event.id);
  // Changes count from here, so another manager's edit meanwhile is not undone.
  const [opened] = useState(event);
  const anyoneCheckedIn = Boolean(event.organizer?.checkedInCount);
  const frozen = isScheduleFrozen(event, anyoneCheckedIn, useNow());

  const send = (draft: ParsedForm): void => {
    const changes = changedFields(opened, draft);
    edit.mutate({...changes, scope: draft.scope});
  };
  const onSaved = (): void => {
    showToast({title: t('hosting.form.saved')});
    onDone();
  };
  const state = useEventForm({
    defaultValues: valuesOf(opened),
    venues: [event.venue],
    rehearsalAt: () => rehearseEdit(event, opened),
    write: edit,
    send,
    onSaved,
  });

  // Fields that freeze while the form is open go back, so the rest can be saved.
  const {setValues} = state.form;
  useEffect(() => {
    if (frozen) {
      const {start, durationMin, category} = valuesOf(opened);
      setValues({start, durationMin, category}, {shouldDirty: true});
    }
  }, [frozen, opened, setValues]);

  return (
    <EventFormScreen
      state={state}
      title={t('hosting.form.edit')}
      submitLabel={t('common.saveChanges')}
      frozen={frozen}
      intro={
        <ScopeChoice
          laterDates={event.laterDates}
          value={state.values.scope}
          onChange={scope => state.change({scope})}
        />
      }
      note={
        state.draft &&
        timeChanged(opened, state.draft) && (
          <Text variant="caption" tone="quiet" className="text-center">
            {t('hosting.form.everyoneHears')}
          </Text>
        )
      }
    />
  );
}
