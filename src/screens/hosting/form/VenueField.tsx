import type {Venue} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {VenueArtwork} from '../../../components/artwork/VenueArtwork';
import {Card} from '../../../components/content/Card';
import {Field} from '../../../components/forms/Field';
import {RadioRow} from '../../../components/forms/RadioRow';
import type {FormPartProps} from './useEventForm';

export function VenueField({
  state,
  venues,
}: FormPartProps & {venues: Venue[]}): ReactElement {
  const {t} = useTranslation();
  const label = t('venue.title');

  return (
    <Field label={label} error={state.errorOf('venueId')} className="-mb-3">
      <Card padding="rows" role="radiogroup" aria-label={label}>
        {venues.map(({id, name, type, addressText}) => (
          <RadioRow
            key={id}
            checked={id === state.venue.id}
            title={name}
            subtitle={addressText}
            leading={
              <View className="h-11 w-14 overflow-hidden rounded-xl">
                <VenueArtwork type={type} />
              </View>
            }
            onPress={() => state.change({venueId: id})}
          />
        ))}
      </Card>
    </Field>
  );
}
