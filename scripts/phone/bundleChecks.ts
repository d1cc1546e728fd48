import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { CHECK_SERVER_URL, runReactNative } from './reactNativeCli';

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function getBundleArguments(platform: string, bundlePath: string): string[] {
  return [
    'bundle',
    '--dev=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    '--reset-cache',
  ];
}

function compileWithHermes(bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `skipped: hermes-compiler has no Linux build for ${process.arch}`,
    );
    return;
  }
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
  execFileSync(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

export function checkReleaseBundle(
  platform: string,
  outputDirectory: string,
): void {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  runReactNative([
    ...getBundleArguments(platform, bundlePath),
    '--minify=false',
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  compileWithHermes(bundlePath);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const paths = sources.map(source => relative('.', source));
  assert.ok(paths.includes('App.tsx'), 'The source map does not list App.tsx');
  assert.deepEqual(
    paths.filter(path =>
      /^(test|dev|bench|backend|web|src\/services\/web)\//.test(path),
    ),
    [],
  );
  assert.ok(
    readFileSync(bundlePath, 'utf8').includes(CHECK_SERVER_URL),
    'SAMETICK_SERVER_URL was not inlined',
  );
}

export function checkServerUrlIsRequired(outputDirectory: string): void {
  assert.throws(
    () =>
      runReactNative(
        getBundleArguments('android', join(outputDirectory, 'unconfigured.js')),
        '',
      ),
    /SAMETICK_SERVER_URL must be/,
  );
}
