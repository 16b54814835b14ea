import {createStoredStore} from './deviceStorage';

export const useMapPreferences = createStoredStore('map', {
  hidePast: true,
  hasAskedForLocation: false,
});
