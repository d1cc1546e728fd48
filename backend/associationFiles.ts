import type { ServerSettings } from './settings';

/** The files that let iOS and Android open https links in the app, by URL path. */
export function createAssociationFiles(
  settings: ServerSettings,
): Map<string, string> {
  const files = new Map<string, string>();
  if (settings.APPLE_APP_ID) {
    const details = [
      { appIDs: [settings.APPLE_APP_ID], components: [{ '/': '/join/*' }] },
    ];
    files.set(
      '/.well-known/apple-app-site-association',
      JSON.stringify({ applinks: { details } }),
    );
  }
  if (settings.ANDROID_CERT_FINGERPRINTS.length > 0) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS.map(
          fingerprint => fingerprint.toUpperCase(),
        ),
      },
    };
    files.set('/.well-known/assetlinks.json', JSON.stringify([statement]));
  }
  return files;
}
