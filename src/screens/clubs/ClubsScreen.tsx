import type {ReactElement} from 'react';
import {TabScreen} from '../shared/TabScreen';

export function ClubsScreen(): ReactElement {
  return <TabScreen title="Clubs" />;
}
