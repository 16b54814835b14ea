import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {
  useLocate,
  useWhereabouts,
  type Whereabouts,
} from '../../hooks/position';
import {useMapPreferences} from '../../store/mapPreferences';

/** Where "near you" is. The first time that the map shows, it asks for location. */
export function useOrigin(): Whereabouts | null {
  const {mutate: locate} = useLocate();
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

  return useMemo(() => source && {lat, lng, source}, [lat, lng, source]);
}
