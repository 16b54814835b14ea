import {MovableClock} from '../../../dev/MovableClock';
import {createServer} from '../../../server/src/createServer';
import {readSettings} from '../../../server/src/settings';

/** The real server, with a clock that the parent process moves. */
async function serve() {
  const [startTime, ...pageAssets] = process.argv.slice(2);
  const clock = new MovableClock();
  clock.set(startTime, true);
  const settings = readSettings(process.env);
  const {app, runDueWork} = await createServer({settings, clock, pageAssets});

  process.on('message', async now => {
    clock.set(now, true);
    await runDueWork();
    process.send('done');
  });
  process.on('disconnect', () => app.close().then(() => process.exit()));
  process.send(await app.listen({host: '127.0.0.1', port: 0}));
}

serve();
