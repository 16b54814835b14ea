import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {
  useLocate,
  usePosition,
  useWhereabouts,
  type Whereabouts,
} from '../../hooks/position';
import {useIsOffline} from '../../store/connection';
import {useMapPreferences} from '../../store/mapPreferences';

/** Where "near you" is. The first time that the map shows, it asks for location. */
export function useOrigin(): Whereabouts | null {
  const {mutate: locate} = useLocate();
  const {isPending} = usePosition();
  const isOffline = useIsOffline();
  const {lat, lng, source} = useWhereabouts() ?? {lat: 0, lng: 0, source: null};

  useFocusEffect(
    useCallback(() => {
      void useMapPreferences.restored.then(() => {
        if (!useMapPreferences.getState().hasAskedForLocation) {
          useMapPreferences.setState({hasAskedForLocation: true});
          locate();
        }
      });
    }, [locate]),
  );

  const origin = useMemo(
    () => source && {lat, lng, source},
    [lat, lng, source],
  );
  // With a network a fix takes moments, which beats flying in from the whole country.
  return source === 'country' && isPending && !isOffline ? null : origin;
}
