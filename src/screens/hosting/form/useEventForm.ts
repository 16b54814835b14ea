import {zodResolver} from '@hookform/resolvers/zod';
import type {UseMutationResult} from '@tanstack/react-query';
import type {
  ApiError,
  CalendarEntry,
  EventDetail,
  Venue,
} from '@turnout/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useNow} from '../../../hooks/useNow';
import {useVenueBookings} from '../../../hooks/venue';
import {fieldErrorText, problemText} from '../../../utils/problemText';
import {draftOf, refusalOf, type Rehearsal} from './rehearsal';
import {eventFormSchema, type FormValues, type ParsedForm} from './values';

export interface EventFormOptions {
  defaultValues: FormValues;
  /** Where it may take place. */
  venues: [Venue, ...Venue[]];
  rehearsalAt(venue: Venue): Rehearsal;
  write: Pick<UseMutationResult<EventDetail>, 'data' | 'error' | 'isPending'>;
  send(draft: ParsedForm): void;
  onSaved(event: EventDetail): void;
}

export interface EventForm {
  form: UseFormReturn<FormValues, unknown, ParsedForm>;
  values: FormValues;
  /** The values as the rules take them, once the duration makes sense. */
  draft: ParsedForm | undefined;
  venue: Venue;
  bookings: CalendarEntry[] | undefined;
  /** What the server said of these very values, or else what it would say. */
  refusal: ApiError | null;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
  change(changes: Partial<FormValues>): void;
  errorOf(field: keyof FormValues): string | undefined;
  submit(): void;
}

export function useEventForm({
  defaultValues,
  venues,
  rehearsalAt,
  write,
  send,
  onSaved,
}: EventFormOptions): EventForm {
  const now = useNow();
  const form = useForm({resolver: zodResolver(eventFormSchema), defaultValues});
  const {errors, isDirty} = form.formState;
  const values = form.watch();
  const draft = draftOf(values);
  const venue = venues.find(({id}) => id === values.venueId) ?? venues[0];
  const bookings = useVenueBookings(venue).data?.items;

  // Once sent, a draft may be on the calendar although no answer came. It is
  // not checked again, or it would clash with itself and could not be retried.
  const [sent, setSent] = useState<string>();
  const wasSent = sent === JSON.stringify(values);
  const foreseen =
    draft && !wasSent
      ? refusalOf(() => rehearsalAt(venue)(draft, bookings ?? [], now))
      : null;
  const refusal = wasSent ? write.error : foreseen;

  // In an effect, so that the guard on the draft is down before the screen goes.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (write.data) {
      leave(write.data);
    }
  }, [write.data]);

  return {
    form,
    values,
    draft,
    venue,
    bookings,
    refusal,
    isSaving: write.isPending || write.data !== undefined,
    hasUnsavedChanges: isDirty && !write.data,
    change: changes =>
      form.setValues(changes, {shouldDirty: true, shouldValidate: true}),
    errorOf: field =>
      fieldErrorText(errors[field]?.message) ??
      (refusal?.fields?.[field] ? problemText(refusal) : undefined),
    submit: form.handleSubmit(parsed => {
      if (!foreseen) {
        setSent(JSON.stringify(values));
        send(parsed);
      }
    }),
  };
}

/** What each part of the form is given. */
export interface FormPartProps {
  state: EventForm;
  disabled?: boolean;
}
