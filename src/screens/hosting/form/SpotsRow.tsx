import {limits} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {InfoRow} from '../../../components/content/InfoRow';
import {ErrorLine} from '../../../components/forms/ErrorLine';
import {Stepper} from '../../../components/forms/Stepper';
import {PeopleIcon} from '../../../components/icons/icons';
import {useColors} from '../../../theme/useColors';
import type {FormPartProps} from './useEventForm';

/** On the stepper, "no limit" lies one step below the smallest limit. */
const NO_LIMIT = limits.capacity.min - 1;

export function SpotsRow({state}: FormPartProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {field} = useController({
    control: state.form.control,
    name: 'capacity',
  });
  const label = t('hosting.spots.label');
  const error = state.errorOf('capacity');

  return (
    <>
      <InfoRow
        icon={PeopleIcon}
        title={label}
        subtitle={t(
          field.value ? 'hosting.spots.hint' : 'hosting.spots.noLimit',
        )}
        trailing={
          <Stepper
            label={label}
            value={parseInt(field.value, 10) || NO_LIMIT}
            min={NO_LIMIT}
            max={limits.capacity.max}
            onChange={spots =>
              field.onChange(spots === NO_LIMIT ? '' : String(spots))
            }>
            <TextInput
              ref={field.ref}
              aria-label={label}
              aria-invalid={Boolean(error)}
              value={field.value}
              placeholder={t('hosting.spots.any')}
              // "Any" is a value rather than a prompt.
              placeholderTextColor={colors.ink}
              inputMode="numeric"
              selectTextOnFocus
              className={`h-touch w-touch rounded-xl border p-0 text-center font-semibold text-[14px] text-ink ${error ? 'border-danger' : 'border-field-edge'}`}
              onChangeText={field.onChange}
            />
          </Stepper>
        }
      />
      {error ? <ErrorLine message={error} /> : null}
    </>
  );
}
