import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function VenueScreen(): ReactElement {
  return <StackScreen title="Venue">{null}</StackScreen>;
}
