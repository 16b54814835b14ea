import '../src/device/browser/withoutEval';
import axios from 'axios';
import {connectToServer} from '../src/connectToServer';
import {createBrowserDevice} from '../src/device/browser/createBrowserDevice';
import {loadDemoMapStyles} from './map/demoMapStyles';
import {renderWithPanel} from './panel/renderWithPanel';

const {api, clock, pushBackend} = connectToServer(location.origin);
const device = createBrowserDevice({
  loadMapStyles: loadDemoMapStyles,
  pushBackend,
});

renderWithPanel(
  {api, clock, device},
  {
    async moveClock(now) {
      await axios.post('/dev/clock', {now});
      // The app sets its clock by any answer of the API.
      await api.call('getConfig', {});
    },
    readMail: async () => (await axios.get('/dev/mail')).data.items,
  },
);
