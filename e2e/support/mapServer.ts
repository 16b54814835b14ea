import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {demoMapStyles} from '../../dev/map/demoMapStyles';
import {serveDemoMap} from '../../dev/map/serveDemoMap';

/** Stands in for an operator's tile server. */
export async function startMapServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const styles = demoMapStyles(origin);

  server.on('request', (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const style = request.url === '/dark' ? styles.dark : styles.light;
    serveDemoMap(request, response, () => response.end(JSON.stringify(style)));
  });
  return {
    settings: {
      MAP_STYLE_URL: `${origin}/light`,
      DARK_MAP_STYLE_URL: `${origin}/dark`,
    },
    close: () => server.close(),
  };
}
