import {createDevServer} from '../server/createDevServer';
import {serveBrowserApp} from '../server/serveBrowserApp';
import {runCommand} from './runCommand';

runCommand('Turnout', async () => {
  const {app} = await createDevServer();
  const serverUrl = await app.listen({host: '127.0.0.1', port: 0});
  const browserApp = await serveBrowserApp({
    entry: './dev/index.web.js',
    serverUrl,
  });
  return () => Promise.all([browserApp.stop(), app.close()]);
});
