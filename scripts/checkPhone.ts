import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAssets } from './phone/assetChecks';
import {
  checkReleaseBundle,
  checkServerUrlIsRequired,
} from './phone/bundleChecks';
import {
  checkAutolinking,
  checkCodegen,
  checkPermissions,
} from './phone/nativeModuleChecks';
import { PHONE_PLATFORMS } from './phone/reactNativeCli';

function runCheck(description: string, check: () => void): void {
  check();
  console.log(`ok: ${description}`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'sametick-phone-'));
try {
  runCheck('fonts and sounds are in both projects', checkAssets);
  runCheck('every native library is autolinked', checkAutolinking);
  runCheck('only INTERNET and VIBRATE are declared', checkPermissions);
  runCheck('a release build needs SAMETICK_SERVER_URL', () =>
    checkServerUrlIsRequired(outputDirectory),
  );
  for (const platform of PHONE_PLATFORMS) {
    runCheck(`${platform} codegen runs`, () =>
      checkCodegen(platform, outputDirectory),
    );
    runCheck(
      `the ${platform} release bundle builds and holds no test or dev code`,
      () => checkReleaseBundle(platform, outputDirectory),
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
