import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '../../src/components/forms/Chip';
import {venues} from '../demo/venues';
import {
  outOfReachM,
  stand,
  startingPlace,
  useStandpoint,
} from '../movablePosition';
import {FIELD, Section} from './Section';

const places = [
  startingPlace,
  ...[...venues].sort((a, b) => a.name.localeCompare(b.name)),
];

export function PositionSection(): ReactElement {
  const {place, metresOff} = useStandpoint();

  return (
    <Section title="Position">
      <select
        aria-label="Stand at"
        className={FIELD}
        value={place?.name ?? ''}
        onChange={({target}) =>
          stand({place: places.find(({name}) => name === target.value) ?? null})
        }>
        <option value="">The browser’s real position</option>
        {places.map(({name}) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <View role="radiogroup" aria-label="Distance" className="flex-row gap-2">
        {[0, outOfReachM].map(metres => (
          <Chip
            key={metres}
            role="radio"
            label={metres ? `${metres} m off` : 'On the spot'}
            selected={place !== null && metres === metresOff}
            disabled={!place}
            onPress={() => stand({metresOff: metres})}
          />
        ))}
      </View>
    </Section>
  );
}
