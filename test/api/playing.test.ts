import {onEachBackend} from '../support/onEachBackend';
import {checkingIn} from './playing/checkingIn';
import {clubs} from './playing/clubs';
import {map} from './playing/map';
import {notifications} from './playing/notifications';
import {points} from './playing/points';
import {progress} from './playing/progress';
import {registering} from './playing/registering';

onEachBackend({
  map,
  registering,
  'checking in': checkingIn,
  points,
  progress,
  clubs,
  notifications,
});
