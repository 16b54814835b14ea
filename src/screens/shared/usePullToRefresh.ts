import {useState} from 'react';
import {refreshReads} from '../../hooks/api/useWrite';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** Spins for a pull alone, not for refreshes in the background. */
export function usePullToRefresh(): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refreshReads().finally(() => setRefreshing(false));
    },
  };
}
