import '../src/device/browser/withoutEval';
import {createPushBackend} from '../src/connectToServer';
import {createBrowserDevice} from '../src/device/browser/createBrowserDevice';
import {useSession} from '../src/store/session';
import {buildWorld} from './demo/buildWorld';
import {startingPosition} from './demo/chicago';
import {player} from './demo/logins';
import {createFakeBackend} from './fake/createFakeBackend';
import {createLocalPush} from './fake/localPush';
import {loadDemoMapStyles} from './map/demoMapStyles';
import {MovableClock} from './MovableClock';
import {renderWithPanel} from './panel/renderWithPanel';
import {signInAs} from './signInAs';

const clock = new MovableClock();
const fake = createFakeBackend({
  clock,
  world: buildWorld(clock.now()),
  publicUrl: location.origin,
  config: {defaultCentre: startingPosition},
});
setInterval(fake.runDueWork, 5000);

const pushBackend = createPushBackend(fake.api, location.origin);
const browser = createBrowserDevice({
  loadMapStyles: loadDemoMapStyles,
  pushBackend,
});
const push = createLocalPush(fake, pushBackend, browser.push.showLocal);

const backstage = {
  async moveClock(now) {
    clock.set(now);
    fake.runDueWork();
  },
  readMail: async () => [...fake.mails],
};

useSession.restored.then(async () => {
  // A reload starts a new world, which knows nothing of the stored session.
  if (useSession.getState().token) {
    await signInAs(fake.api, player);
  }
  renderWithPanel(
    {api: fake.api, clock, device: {...browser, push}},
    backstage,
  );
});
