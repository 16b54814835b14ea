import {createDevServer} from '../server/createDevServer';
import {devAddress} from '../server/environment';
import {runCommand} from './runCommand';

runCommand('Turnout’s API', async () => {
  const {app} = await createDevServer();
  await app.listen(devAddress);
  return () => app.close();
});
