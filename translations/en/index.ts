import account from './account.json';
import activities from './activities.json';
import clubs from './clubs.json';
import common from './common.json';
import device from './device.json';
import event from './event.json';
import format from './format.json';
import hosting from './hosting.json';
import inviting from './inviting.json';
import map from './map.json';
import notifications from './notifications.json';
import people from './people.json';
import {problems} from './problems';
import progress from './progress.json';
import shared from './shared.json';
import venue from './venue.json';

export const en = {
  account,
  activities,
  clubs,
  common,
  device,
  event,
  format,
  hosting,
  inviting,
  map,
  notifications,
  people,
  problems,
  progress,
  shared,
  venue,
};
