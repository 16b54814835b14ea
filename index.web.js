import './src/device/browser/withoutEval';
import {createRoot} from 'react-dom/client';
import {App} from './App';
import {connectToServer} from './src/connectToServer';
import {createBrowserDevice} from './src/device/browser/createBrowserDevice';
import './src/theme/browser.css';

const {api, clock, pushBackend} = connectToServer(location.origin);

async function loadMapStyles() {
  const {mapStyleUrl: light, darkMapStyleUrl: dark} = await api.call(
    'getConfig',
    {},
  );
  return light && {light, dark: dark ?? light};
}

const device = createBrowserDevice({loadMapStyles, pushBackend});

createRoot(document.getElementById('root')).render(
  <App services={{api, clock, device}} />,
);

// Once the first screen is painted, the rest is stored for opening offline.
// Where a browser refuses, as on plain HTTP, the app runs without.
new PerformanceObserver(paints => {
  if (paints.getEntriesByName('first-contentful-paint').length > 0) {
    navigator.serviceWorker?.register('/service-worker.js').catch(() => null);
  }
}).observe({type: 'paint', buffered: true});
