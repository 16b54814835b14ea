import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatListProps} from 'react-native';
import {listWindow} from '../../../components/layout/pageScrolling';
import {useTabBarRoom} from '../../../components/layout/useTabBarRoom';
import type {Whereabouts} from '../../../hooks/position';
import {useNow} from '../../../hooks/useNow';
import {useIsOffline} from '../../../store/connection';
import {ProblemNotice} from '../../shared/ProblemNotice';
import type {Nearby} from '../useNearby';
import {NearbyRow} from './NearbyRow';
import {NothingListed, type Zooming} from './NothingListed';
import {toRows, type Row} from './rows';

export type ListProps = Pick<
  FlatListProps<Row>,
  | 'data'
  | 'renderItem'
  | keyof typeof listWindow
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
> & {ListHeaderComponent: ReactElement | null};

/** The same list, whether it lies in the sheet or stands alone. */
export function useListProps(
  nearby: Nearby,
  origin: Whereabouts,
  zooming: Zooming,
): ListProps {
  const {t} = useTranslation();
  const now = useNow();
  const {venues} = nearby.inArea;
  const rows = useMemo(
    () => toRows(venues, origin, now),
    [venues, origin, now],
  );
  const count = venues.reduce((sum, venue) => sum + venue.events.length, 0);

  return {
    ...listWindow,
    data: rows,
    renderItem: ({item, index}) => (
      <NearbyRow
        row={item}
        origin={origin}
        note={index === 0 ? t('map.list.inView', {count}) : undefined}
      />
    ),
    ListHeaderComponent:
      nearby.read.isError && rows.length > 0 ? <OutOfDate {...nearby} /> : null,
    ListEmptyComponent: <NothingListed nearby={nearby} zooming={zooming} />,
    // The sheet's list takes no class names.
    contentContainerStyle: {
      gap: 10,
      paddingHorizontal: 20,
      paddingBottom: useTabBarRoom(),
    },
  };
}

/** Says why the rows are old, unless the offline banner already does. */
function OutOfDate({read}: Nearby): ReactElement | null {
  return useIsOffline() ? null : (
    <ProblemNotice problem={read.error} onRetry={read.refetch} />
  );
}
