import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppConfig} from '../../hooks/useAppConfig';
import {useMapView} from '../../hooks/useMapView';
import {useServices} from '../../hooks/useServices';
import {Pending} from '../shared/Pending';
import {TabScreen} from '../shared/TabScreen';
import {useFilters} from './filters/useFilters';
import {ListAlone} from './ListAlone';
import {MapWithList} from './MapWithList';
import {useOrigin} from './useOrigin';

export function MapScreen(): ReactElement {
  const {t} = useTranslation();

  return (
    <TabScreen title={t('map.title')}>
      <Finder />
    </TabScreen>
  );
}

function Finder(): ReactElement {
  const {MapView, isLoading} = useMapView(useServices().device.map);
  const config = useAppConfig();
  const filters = useFilters();
  const origin = useOrigin();

  if (isLoading || !origin) {
    return (
      <View className="flex-1 p-gutter">
        <Pending read={config} />
      </View>
    );
  }
  return MapView ? (
    <MapWithList MapView={MapView} origin={origin} filters={filters} />
  ) : (
    <ListAlone origin={origin} filters={filters} />
  );
}
