import path from 'node:path';
import webpack, {type Configuration} from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import configure from '../../webpack.config';
import {serveDemoMap} from '../map/serveDemoMap';
import {devAddress} from './environment';

const serverPath =
  /^\/(api|dev|health|i|mail|pages|\.well-known|socket\.io)(\/|$)/;

interface BrowserApp {
  entry: string;
  /** Where to pass the server's own paths on to, so that all has one origin. */
  serverUrl?: string;
}

/** Rebuilds on every change. Resolves once the first build is there. */
export async function serveBrowserApp({
  entry,
  serverUrl,
}: BrowserApp): Promise<WebpackDevServer> {
  const config: Configuration = {
    ...configure({}, {mode: 'development'}),
    entry,
    // Gives each entry point a build cache of its own.
    name: path.basename(entry, '.js'),
    infrastructureLogging: {level: 'warn'},
  };
  const server = new WebpackDevServer(
    {
      ...devAddress,
      static: false,
      hot: false,
      compress: false,
      historyApiFallback: true,
      setupExitSignals: false,
      client: {
        logging: 'warn',
        // The page's own address, whichever name it was opened by.
        webSocketURL: 'auto://0.0.0.0:0/ws',
        overlay: {warnings: false, runtimeErrors: false},
      },
      proxy: serverUrl
        ? [
            {
              context: pathname => serverPath.test(pathname),
              target: serverUrl,
              ws: true,
            },
          ]
        : [],
      setupMiddlewares: middlewares => [serveDemoMap, ...middlewares],
    },
    webpack(config),
  );
  await server.start();
  console.log('Building the browser app…');
  await new Promise(built => server.middleware?.waitUntilValid(built));
  return server;
}
