import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** The release entry point as a process of its own, on a free port. */
export function spawnRelease(nodeArguments: string[], settings) {
  const child = spawn(process.execPath, nodeArguments, {
    env: {...settings, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'debug'},
  });
  let output = '';
  child.stdout.on('data', text => (output += text));
  child.stderr.on('data', text => (output += text));
  const ended = once(child, 'close').then(([code]) => ({code, output}));

  async function untilPrinted(pattern: RegExp) {
    while (!pattern.test(output)) {
      const next = await Promise.race([once(child.stdout, 'data'), ended]);
      if ('code' in next) {
        throw new Error(`The server ended. ${output}`);
      }
    }
    return pattern.exec(output)[0];
  }

  return {
    ended,
    untilPrinted,
    untilListening: () => untilPrinted(/http:\/\/127.0.0.1:\d+/),
    kill: signal => child.kill(signal),
  };
}
