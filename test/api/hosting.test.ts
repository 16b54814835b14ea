import {onEachBackend} from '../support/onEachBackend';
import {creating} from './hosting/creating';
import {editing} from './hosting/editing';
import {hostTools} from './hosting/hostTools';
import {inviteOnly} from './hosting/inviteOnly';
import {series} from './hosting/series';
import {venueCalendar} from './hosting/venueCalendar';
import {waitingList} from './hosting/waitingList';

onEachBackend({
  creating,
  'venue calendar': venueCalendar,
  series,
  editing,
  'invite only': inviteOnly,
  'waiting list': waitingList,
  'host tools': hostTools,
});
