import {serveBrowserApp} from '../server/serveBrowserApp';
import {runCommand} from './runCommand';

runCommand('Turnout, on the in-memory fake,', async () => {
  const browserApp = await serveBrowserApp({entry: './dev/index.fake.js'});
  return () => browserApp.stop();
});
