import type {IncomingMessage, ServerResponse} from 'node:http';
import {buildOverview, readTile} from './demoTiles';

const TILE_PATH = /^\/demo-map\/(\d+)\/(\d+)\.mvt$/;

let overview: Promise<string> | undefined;

/** Middleware for the root of the dev web server. It answers /demo-map/ alone. */
export function serveDemoMap(
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
): void {
  const sendAs = (type: string) => (body: string | Buffer) =>
    response
      .writeHead(200, {'Content-Type': type, 'Cache-Control': 'max-age=3600'})
      .end(body);
  const [, x, y] = TILE_PATH.exec(request.url ?? '') ?? [];

  if (x && y) {
    readTile(Number(x), Number(y)).then(
      sendAs('application/vnd.mapbox-vector-tile'),
      () => response.writeHead(404).end(),
    );
  } else if (request.url === '/demo-map/overview.geojson') {
    overview ??= buildOverview();
    overview.then(sendAs('application/geo+json'), next);
  } else {
    next();
  }
}
