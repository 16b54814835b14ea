import {createAdapter} from '@socket.io/postgres-adapter';
import type {SocketEvents} from '@turnout/contract';
import type {FastifyInstance} from 'fastify';
import type {Pool} from 'pg';
import {Server, type Socket} from 'socket.io';
import {sessionFinder} from '../accounts/sessions';
import type {FindSession} from '../context';
import {withOwnListener, type Db} from '../db/connection';
import {anyOf} from '../db/expressions';
import {notificationJson} from './json';

interface BetweenServers {
  batch: (batchId: string) => void;
}

type SocketServer = Server<Record<string, never>, SocketEvents, BetweenServers>;

interface Sockets {
  push(batchId: string): void;
  close(): Promise<void>;
}

/**
 * A socket sits in the room of its session, and sessions are read at each
 * delivery, so a socket that has signed out hears nothing more.
 */
async function deliverHere(
  io: SocketServer,
  db: Db,
  batchId: string,
): Promise<void> {
  const {rooms} = io.sockets.adapter;
  if (rooms.size === 0) {
    return;
  }
  const batch = db
    .selectFrom('notifications')
    .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
    .select('tokenHash')
    .where('batchId', '=', batchId);
  const connected = (await batch.execute())
    .map(session => session.tokenHash)
    .filter(room => rooms.has(room));
  if (connected.length === 0) {
    return;
  }
  const deliveries = await batch
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(notificationJson.as('notification'))
    .where('tokenHash', '=', anyOf(connected))
    .where('suspended', '=', false)
    .execute();
  for (const {tokenHash, notification} of deliveries) {
    io.local.to(tokenHash).emit('notification', notification);
  }
}

/** Resolves to the reason if the socket is refused. Anyone may send anything. */
async function admit(
  findSession: FindSession,
  socket: Socket,
): Promise<Error | undefined> {
  const token: unknown = socket.handshake.auth.token;
  const session = typeof token === 'string' && (await findSession(token));
  if (!session) {
    return new Error('signed_out');
  }
  await socket.join(session.sessionHash);
}

export function openSockets(app: FastifyInstance, db: Db, pool: Pool): Sockets {
  const report = (err: unknown): void => app.log.warn({err}, 'push failed');
  // Pushes are lost while this server is not listening. Apps whose transport
  // closes reconnect, and then catch up from the list.
  const haveAppsCatchUp = (): void =>
    io.sockets.sockets.forEach(socket => socket.conn.close());
  const io: SocketServer = new Server(app.server, {
    adapter: createAdapter(withOwnListener(pool, haveAppsCatchUp), {
      errorHandler: report,
    }),
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  const findSession = sessionFinder(db);
  io.use((socket, next) => {
    admit(findSession, socket).then(next, () => next(new Error('unavailable')));
  });

  const deliver = (batchId: string): void =>
    void deliverHere(io, db, batchId).catch(report);
  io.on('batch', deliver);

  return {
    push: batchId => {
      io.serverSideEmit('batch', batchId);
      deliver(batchId);
    },
    close: async () => {
      // Closing the transport, unlike disconnecting, has apps reconnect.
      io.engine.close();
      await io.sockets.adapter.close();
    },
  };
}
