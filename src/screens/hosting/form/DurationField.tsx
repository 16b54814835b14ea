import {endOf, limits} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/forms/Chip';
import {Text} from '../../../components/Text';
import {formatTime} from '../../../utils/formatTime';
import {FormTextField} from '../../shared/FormTextField';
import type {FormPartProps} from './useEventForm';

const usualMinutes = ['30', '45', '60', '90', '120'];

export function DurationField({state, disabled}: FormPartProps): ReactElement {
  const {t} = useTranslation();
  const {values, draft, venue} = state;
  const [choseOther, setChoseOther] = useState(false);
  const [isTyped, setTyped] = useState(
    !usualMinutes.includes(values.durationMin),
  );
  const choose = (durationMin: string): void => {
    setTyped(false);
    state.change({durationMin});
  };
  const chooseOther = (): void => {
    setTyped(true);
    setChoseOther(true);
  };

  return (
    <View>
      <View className="mb-0.5 flex-row items-center justify-between">
        <Text variant="label">{t('hosting.duration.label')}</Text>
        {draft && (
          <Text variant="caption" tone="quiet">
            {t('hosting.duration.ends', {
              time: formatTime(endOf(draft), venue.timeZone),
            })}
          </Text>
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={t('hosting.duration.label')}
        className="flex-row flex-wrap gap-x-1.5">
        {usualMinutes.map(minutes => {
          const selected = !isTyped && minutes === values.durationMin;
          const name = t('format.minutes', {minutes});
          return (
            <Chip
              key={minutes}
              role="radio"
              aria-label={name}
              label={selected ? name : minutes}
              selected={selected}
              disabled={disabled}
              className="grow"
              onPress={() => choose(minutes)}
            />
          );
        })}
        <Chip
          role="radio"
          label={t('hosting.duration.other')}
          selected={isTyped}
          disabled={disabled}
          onPress={chooseOther}
        />
      </View>
      {isTyped && (
        <FormTextField
          control={state.form.control}
          name="durationMin"
          label={t('hosting.duration.minutes')}
          hint={t('hosting.duration.range', limits.durationMin)}
          error={state.errorOf('durationMin')}
          inputMode="numeric"
          autoFocus={choseOther}
          selectTextOnFocus
          readOnly={disabled}
          className="-mb-2 mt-2"
        />
      )}
    </View>
  );
}
