import {DevSettings} from 'react-native';
import type {Api} from '../src/services/Api';
import {logins} from './demo/logins';
import {outOfReachM, stand, startingPlace} from './movablePosition';
import {signInAs} from './signInAs';

/** A phone has no room beside the app, so it uses React Native's dev menu. */
export function addDevMenuItems(api: Api): void {
  for (const login of logins) {
    DevSettings.addMenuItem(`Sign in: ${login.role}`, () =>
      signInAs(api, login),
    );
  }
  const place = startingPlace;
  DevSettings.addMenuItem(`Stand in ${place.name}`, () =>
    stand({place, metresOff: 0}),
  );
  DevSettings.addMenuItem(`Stand ${outOfReachM} m off`, () =>
    stand({place, metresOff: outOfReachM}),
  );
  DevSettings.addMenuItem('Use the real position', () => stand({place: null}));
}
