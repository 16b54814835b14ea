import type {Instant} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Tappable} from '../../../components/buttons/Tappable';
import {TextLink} from '../../../components/buttons/TextLink';
import {ErrorLine} from '../../../components/forms/ErrorLine';
import {FieldBox} from '../../../components/forms/FieldBox';
import {Icon} from '../../../components/icons/Icon';
import {CalendarIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {joinFacts} from '../../../utils/format';
import {formatStart, timeZoneNote} from '../../../utils/formatTime';
import {describeClash} from './clash';
import {StartSheet} from './StartSheet';
import type {FormPartProps} from './useEventForm';

export function StartField({state, disabled}: FormPartProps): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const [isPicking, setPicking] = useState(false);
  const {values, draft, refusal} = state;
  const {timeZone} = state.venue;
  const clash = draft && describeClash(refusal, draft, timeZone, now);
  const wayOut = clash?.wayOut;
  const error = clash?.message ?? state.errorOf('start');
  const shown = joinFacts(
    formatStart(values.start, timeZone, now),
    timeZoneNote(values.start, timeZone),
  );
  const startAt = (start: Instant): void =>
    state.change({start: new Date(start).toISOString()});

  return (
    <View>
      <View className="-mb-1.5 min-h-touch flex-row items-center justify-between">
        <Text variant="label">{t('hosting.start.label')}</Text>
        {!disabled && (
          <TextLink
            label={t('hosting.start.now')}
            onPress={() => startAt(now)}
          />
        )}
      </View>
      <Tappable
        aria-label={`${t('hosting.start.label')} ${shown}`}
        disabled={disabled}
        className="rounded-field"
        onPress={() => setPicking(true)}>
        <FieldBox invalid={Boolean(error)}>
          <View className="flex-1 flex-row items-center gap-3 px-4 py-3">
            <Text className="flex-1">{shown}</Text>
            <Icon icon={CalendarIcon} />
          </View>
        </FieldBox>
      </Tappable>
      <View className="min-h-[22px] flex-row flex-wrap items-center justify-end gap-x-3 py-0.5">
        <View className="grow basis-40">
          {error ? <ErrorLine message={error} /> : null}
        </View>
        {wayOut && (
          <Button
            size="small"
            variant="soft"
            label={wayOut.label}
            className="my-1"
            onPress={() => startAt(wayOut.start)}
          />
        )}
      </View>
      <StartSheet
        open={isPicking}
        start={values.start}
        timeZone={timeZone}
        onPick={startAt}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
