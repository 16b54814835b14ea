import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import {createServer} from './createServer';
import {readSettings} from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const {app} = await createServer({
    settings,
    clock: {now: () => new Date()},
    webRoot: path.join(__dirname, '../web'),
    pageAssets: [path.join(__dirname, 'assets')],
  });
  closeWithGrace({delay: 15_000, logger: app.log}, async ({err}) => {
    if (err) {
      app.log.error({err}, 'stopping after an unexpected error');
    }
    await app.close();
  });
  await app.listen({host: settings.HOST, port: settings.PORT});
}

serve().catch((error: Error) => {
  console.error(`Turnout cannot start. ${error.message}`);
  process.exit(1);
});
