import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  ANDROID_MAIN_DIRECTORY,
  IOS_INFO_PLIST_PATH,
} from '../assets/outputPaths';
import { PHONE_PLATFORMS, runReactNative } from './reactNativeCli';

interface LinkedLibrary {
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

function listLinkedLibraries(): Record<string, LinkedLibrary> {
  return JSON.parse(runReactNative(['config'])).dependencies;
}

export function checkAutolinking(): void {
  const libraries = listLinkedLibraries();
  const dependencyNames = Object.keys(
    JSON.parse(readFileSync('package.json', 'utf8')).dependencies,
  );
  for (const name of dependencyNames.filter(dependencyName =>
    existsSync(`node_modules/${dependencyName}/android`),
  )) {
    for (const platform of PHONE_PLATFORMS) {
      assert.ok(
        libraries[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
    }
  }
}

export function checkCodegen(platform: string, outputDirectory: string): void {
  const outputPath = join(outputDirectory, `codegen-${platform}`);
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  assert.match(
    readdirSync(outputPath, { recursive: true }).join('\n'),
    /RNSound/,
  );
}

export function checkPermissions(): void {
  const libraryDirectories = Object.values(listLinkedLibraries()).map(
    ({ platforms }) => `${platforms.android?.sourceDir}/src/main`,
  );
  const manifests = [ANDROID_MAIN_DIRECTORY, ...libraryDirectories]
    .map(directory => `${directory}/AndroidManifest.xml`)
    .filter(existsSync)
    .map(path => readFileSync(path, 'utf8'));
  const permissions = Array.from(
    manifests.join('').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    match => match[1],
  );
  assert.deepEqual(
    new Set(permissions),
    new Set(['android.permission.INTERNET', 'android.permission.VIBRATE']),
  );
  assert.doesNotMatch(
    readFileSync(IOS_INFO_PLIST_PATH, 'utf8'),
    /UsageDescription|UIBackgroundModes/,
  );
}
