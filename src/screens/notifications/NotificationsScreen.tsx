import type {ReactElement} from 'react';
import {TabScreen} from '../shared/TabScreen';

export function NotificationsScreen(): ReactElement {
  return <TabScreen title="Notifications" />;
}
