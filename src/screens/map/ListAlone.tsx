import {metresBetween} from '@turnout/contract';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {Action} from '../../components/buttons/Action';
import {Card} from '../../components/content/Card';
import {InfoRow} from '../../components/content/InfoRow';
import {Stepper} from '../../components/forms/Stepper';
import {pageScrolling} from '../../components/layout/pageScrolling';
import {Text} from '../../components/Text';
import type {Whereabouts} from '../../hooks/position';
import {formatNumber} from '../../utils/format';
import {LocateButton} from '../shared/LocateButton';
import {usePullToRefresh} from '../shared/usePullToRefresh';
import {FilterBar} from './filters/FilterBar';
import type {FilterControls} from './filters/useFilters';
import {boundsAround} from './geometry';
import {useListProps} from './list/useListProps';
import {useNearby, type Area} from './useNearby';

const RADII_KM = [1, 2, 5, 10, 25, 50, 100, 500, 2500] as const;
const NEAR = RADII_KM.indexOf(5);
const WIDEST = RADII_KM.length - 1;

interface ListAloneProps {
  origin: Whereabouts;
  filters: FilterControls;
}

/** Where there is no map to draw, a radius takes the place of zooming. */
export function ListAlone({origin, filters}: ListAloneProps): ReactElement {
  const {t} = useTranslation();
  const [chosenStep, setStep] = useState<number>();
  const step = chosenStep ?? (origin.source === 'country' ? WIDEST : NEAR);
  const km = RADII_KM[step] ?? RADII_KM[0];

  const area = useMemo(
    (): Area => ({
      bounds: boundsAround(origin, km * 1000),
      contains: place => metresBetween(origin, place) <= km * 1000,
    }),
    [origin, km],
  );
  const stepBy = (steps: number, label: string): Action | undefined =>
    RADII_KM[step + steps] && {label, onPress: () => setStep(step + steps)};
  const list = useListProps(useNearby(area, filters), origin, {
    wider: stepBy(1, t('map.radius.wider')),
    closer: stepBy(-1, t('map.radius.closer')),
  });

  const header = (
    <View className="gap-2.5">
      <Card padding="none" className="px-4 py-1">
        <InfoRow
          title={t('map.radius.title')}
          subtitle={t(`map.radius.${origin.source}`)}
          trailing={
            <Stepper
              label={t('map.radius.label')}
              value={step}
              min={0}
              max={WIDEST}
              onChange={setStep}>
              <Text variant="label" aria-live="polite">
                {t('format.kilometres', {value: formatNumber(km)})}
              </Text>
            </Stepper>
          }
        />
        {origin.source !== 'device' && (
          <View className="items-start pb-1">
            <LocateButton source={origin.source} />
          </View>
        )}
      </Card>
      {list.ListHeaderComponent}
    </View>
  );

  return (
    <>
      <FilterBar filters={filters} />
      <FlatList
        {...pageScrolling}
        {...usePullToRefresh()}
        {...list}
        ListHeaderComponent={header}
      />
    </>
  );
}
