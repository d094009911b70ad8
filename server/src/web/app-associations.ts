import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from '../config/settings';

/** Serves the files with which iOS and Android verify that this host's links may open the app. */
export function registerAppAssociations(fastify: FastifyInstance, settings: ServerSettings): void {
  const { APP_IDENTIFIER, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;
  if (APPLE_TEAM_ID) {
    fastify.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [
          {
            appIDs: [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`],
            components: [{ '/': '/c/*' }, { '/': '/i/*' }],
          },
        ],
      },
    }));
  }
  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    fastify.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_IDENTIFIER,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
