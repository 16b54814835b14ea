import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {assetSources} from '../../../server/src/pages/assetSources';
import type {Api} from '../../../src/services/Api';
import {createHttpApi} from '../../../src/services/httpApi';

const bundle = path.join(__dirname, '../../../.cache/faults/server.js');

export class ServerProcess {
  url: string;
  api: Api;
  /** All that it has printed since it last started. */
  log = '';
  private child: ChildProcess;
  private exitCode: Promise<number | null>;

  constructor(
    private readonly environment,
    private readonly clock,
  ) {}

  get isRunning() {
    return this.child?.connected;
  }

  async start() {
    this.log = '';
    this.child = fork(
      bundle,
      [this.clock.now().toISOString(), ...assetSources],
      {
        env: this.environment,
        execArgv: [],
        silent: true,
      },
    );
    this.child.stdout.on('data', text => (this.log += text));
    this.child.stderr.pipe(process.stderr, {end: false});
    this.exitCode = once(this.child, 'exit').then(([code]) => code);
    this.url = await this.nextMessage();
    this.api = createHttpApi({serverUrl: this.url});
  }

  /** Takes over the test's time, and does the work then due. */
  async followClock() {
    this.child.send(this.clock.now());
    await this.nextMessage();
  }

  async kill() {
    this.child?.kill('SIGKILL');
    await this.exitCode;
  }

  /** Stops it gracefully, and resolves to its exit code. */
  stop() {
    this.child.disconnect();
    return this.exitCode;
  }

  private nextMessage() {
    return new Promise((resolve, reject) => {
      this.child.once('message', resolve);
      this.exitCode.then(() => reject(new Error(`Server ended. ${this.log}`)));
    });
  }
}
