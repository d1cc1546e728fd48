import { NativeModules } from 'react-native';

/** The port of `npm run dev`. */
const DEVELOPMENT_PORT = 5173;

/** Without `configuredUrl`, which a release build requires, uses the machine that served the bundle. */
export function resolveServerOrigin(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const hostname =
    /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${hostname}:${DEVELOPMENT_PORT}`;
}
