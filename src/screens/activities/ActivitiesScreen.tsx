import type {ReactElement} from 'react';
import {TabScreen} from '../shared/TabScreen';

export function ActivitiesScreen(): ReactElement {
  return <TabScreen title="Activities" />;
}
