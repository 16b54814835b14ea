import type {ReactElement} from 'react';
import {TabScreen} from '../shared/TabScreen';

export function MapScreen(): ReactElement {
  return <TabScreen title="Map" />;
}
