import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components/buttons/Action';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Pending} from '../../shared/Pending';
import type {Nearby} from '../useNearby';

/** The ways to look at more and at less of the world. */
export interface Zooming {
  wider?: Action;
  closer?: Action;
}

interface NothingListedProps {
  nearby: Nearby;
  zooming: Zooming;
}

/** Why the list has no rows: no answer yet, too many places, or none. */
export function NothingListed({
  nearby: {read, inArea, loaded},
  zooming,
}: NothingListedProps): ReactElement {
  const {t} = useTranslation();

  if (loaded.clusters.length > 0) {
    const {clusters} = inArea.clusters.length > 0 ? inArea : loaded;
    const count = clusters.reduce((sum, cluster) => sum + cluster.count, 0);
    return (
      <EmptyState
        compact
        illustration="search"
        title={t('map.list.crowded', {count})}
        action={zooming.closer}
      />
    );
  }
  // While the next view loads, only an earlier "nothing here" may stay up.
  if (!read.data || (read.isPlaceholderData && loaded.venues.length > 0)) {
    return <Pending compact read={read} />;
  }
  return (
    <EmptyState
      compact
      illustration="places"
      title={t('map.list.empty')}
      action={zooming.wider}
    />
  );
}
