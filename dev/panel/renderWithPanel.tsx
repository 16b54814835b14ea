import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {ServicesContext} from '../../src/hooks/useServices';
import type {Services} from '../../src/services/Services';
import '../../src/theme/browser.css';
import {movableLocation} from '../movablePosition';
import type {Backstage} from './Backstage';
import {DevPanel} from './DevPanel';
import './panel.css';

/** Draws the app, on a movable position, with the dev panel beside it. */
export function renderWithPanel(given: Services, backstage: Backstage): void {
  const location = movableLocation(given.device.location);
  const services = {...given, device: {...given.device, location}};

  const appRoot = document.getElementById('root') as HTMLElement;
  createRoot(appRoot).render(<App services={services} />);

  const panelRoot = document.body.appendChild(document.createElement('div'));
  panelRoot.style.display = 'contents';
  createRoot(panelRoot, {identifierPrefix: 'panel'}).render(
    <ServicesContext value={services}>
      <QueryClientProvider client={new QueryClient()}>
        <DevPanel backstage={backstage} />
      </QueryClientProvider>
    </ServicesContext>,
  );
}
