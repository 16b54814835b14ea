import {once} from 'node:events';
import {connect, createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

/** A loopback relay in front of the test's database, which the test can cut. */
export class DatabaseLine {
  private readonly target: URL;
  private readonly sockets = new Set<Socket>();
  private readonly relay = createServer({noDelay: true}, client =>
    this.isDown ? client.destroy() : this.carry(client),
  );
  private isDown = false;
  private tripwire: {pattern: RegExp; trip(): void} | null = null;

  constructor(databaseUrl: string) {
    this.target = new URL(databaseUrl);
  }

  /** Resolves to the database's address through the relay. */
  async open() {
    await once(this.relay.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.target);
    url.host = `127.0.0.1:${this.relay.address().port}`;
    return url.href;
  }

  /** Drops every connection, and lets no new one through until `mend`. */
  cut() {
    this.isDown = true;
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Cuts the line just as a server sends a statement that matches. */
  cutAt(pattern: RegExp) {
    return new Promise<void>(trip => (this.tripwire = {pattern, trip}));
  }

  mend() {
    this.isDown = false;
    this.tripwire = null;
  }

  async close() {
    this.cut();
    await once(this.relay.close(), 'close');
  }

  private carry(client: Socket) {
    const {hostname: host, port} = this.target;
    const database = connect({host, port: Number(port || 5432), noDelay: true});
    this.sockets.add(client);
    client.on('data', bytes => {
      if (this.tripwire?.pattern.test(bytes.toString())) {
        database.destroy();
        this.cut();
        this.tripwire.trip();
      }
    });
    pipeline(client, database, client, () => {
      this.sockets.delete(client);
      database.destroy();
    });
  }
}
