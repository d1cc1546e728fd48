import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

/** Libraries ship `.web.*` twins of their files. This project has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
/** In a browser, only the callers of Reanimated's hooks need the transform, not Reanimated itself. */
const WORKLET_LIBRARY_PATTERN = /node_modules\/react-native-gesture-handler\//;
const WORKLET_USE_PATTERN = /worklet|react-native-reanimated/;

/** Without this transform the build succeeds, but the timer's display never moves. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    async transform(source, id) {
      const [filename = ''] = id.split('?');
      const hasWorklets = filename.includes('node_modules')
        ? WORKLET_LIBRARY_PATTERN.test(filename)
        : WORKLET_USE_PATTERN.test(source);
      if (!hasWorklets || !/\.[jt]sx?$/.test(filename)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

/** What Vite needs to run React Native code in a browser. */
export function createReactNativeWebConfig(isDevelopment: boolean): UserConfig {
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: 'web',
    plugins: [compileWorklets(), react()],
    define: { __DEV__: String(isDevelopment), global: 'globalThis' },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes,
        plugins: [compileWorklets()],
      },
    },
    build: { rolldownOptions: { moduleTypes } },
  };
}
