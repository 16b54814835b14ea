import {MovableClock} from '../../../dev/MovableClock';
import {createServer} from '../../../server/src/createServer';
import {readSettings} from '../../../server/src/settings';

/** The real server, with a clock that the parent process moves. */
async function serve() {
  const clock = new MovableClock();
  clock.set(process.argv[2], true);
  const settings = readSettings(process.env);
  const {app, runDueWork} = await createServer({settings, clock});

  process.on('message', async ({now, sweep}) => {
    clock.set(now, true);
    await (sweep && runDueWork());
    process.send('done');
  });
  process.on('disconnect', () => app.close().then(() => process.exit()));
  process.send(await app.listen({host: '127.0.0.1', port: 0}));
}

serve();
