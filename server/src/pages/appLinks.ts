import type {FastifyInstance} from 'fastify';
import type {Settings} from '../settings';

const appId = 'app.turnout';

/** The files by which iOS and Android let the app open this host's invite links. */
export function serveAppLinks(
  app: FastifyInstance,
  {APPLE_TEAM_ID, ANDROID_CERT_SHA256}: Settings,
): void {
  const iosApp = {
    appIDs: [`${APPLE_TEAM_ID}.${appId}`],
    components: [{'/': '/i/*'}],
  };
  app.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {details: APPLE_TEAM_ID ? [iosApp] : []},
  }));

  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  };
  app.get('/.well-known/assetlinks.json', async () =>
    ANDROID_CERT_SHA256.length > 0 ? [androidApp] : [],
  );
}
