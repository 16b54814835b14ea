import type {ReactElement} from 'react';
import {InfoRow} from '../../src/components/content/InfoRow';
import {CheckMark} from '../../src/components/forms/CheckMark';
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
  const isOff = metresOff > 0;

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
      <InfoRow
        role="checkbox"
        aria-checked={isOff}
        title={`Stand ${outOfReachM} m off`}
        trailing={<CheckMark checked={isOff} />}
        disabled={!place}
        onPress={() => stand({metresOff: isOff ? 0 : outOfReachM})}
      />
    </Section>
  );
}
