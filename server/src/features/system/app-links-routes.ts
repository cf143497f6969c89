import type { Routes } from '../../http/types';

const APP_ID = 'app.mendlane';
const OPTIONS = { config: { public: true }, schema: { hide: true } };

/** Tells iOS and Android that the phone app may open this host's links to the web app. */
export const appLinkRoutes: Routes = (app, { settings }) => {
  const { APPLE_TEAM_ID: team, ANDROID_CERT_FINGERPRINTS: fingerprints } = settings;
  if (team) {
    app.get('/.well-known/apple-app-site-association', OPTIONS, () => ({
      applinks: { details: [{ appIDs: [`${team}.${APP_ID}`], components: [{ '/': '/app/*' }] }] },
    }));
  }
  if (fingerprints) {
    app.get('/.well-known/assetlinks.json', OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ]);
  }
};
