import closeWithGrace from 'close-with-grace';
import {demoPassword, logins} from '../demo/logins';
import {devAddress, devUrl} from '../server/environment';

type Stop = () => Promise<unknown>;

function fail(error: NodeJS.ErrnoException): never {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${devAddress.port} is in use. Set PORT to another.`
      : error.message,
  );
  process.exit(1);
}

function announce(name: string): void {
  const rows = logins.map(
    ({role, email}) => `  ${role.padEnd(14)}${email.padEnd(19)}${demoPassword}`,
  );
  console.log(
    [
      '',
      `${name} is ready at ${devUrl}`,
      '',
      ...rows,
      '',
      'Ctrl-C stops it.',
    ].join('\n'),
  );
}

/** Starts something, prints its address and the logins, and stops it on Ctrl-C. */
export function runCommand(name: string, start: () => Promise<Stop>): void {
  // webpack-dev-server throws a failure to listen from an event handler.
  process.on('uncaughtException', fail);
  start().then(stop => {
    process.off('uncaughtException', fail);
    closeWithGrace({logger: false}, async ({err}) => {
      if (err) {
        console.error(err);
      }
      await stop();
    });
    announce(name);
  }, fail);
}
