import type {ReactElement} from 'react';
import {TabScreen} from '../shared/TabScreen';

export function ProgressScreen(): ReactElement {
  return <TabScreen title="Progress" />;
}
