import { mergeConfig, type UserConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { createReactNativeWebConfig } from './reactNativeWeb.mts';

const productionConfig: UserConfig = {
  plugins: [
    // A new service worker waits until every tab has closed, so an update never reloads a timer.
    VitePWA({
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{html,js,css,woff2,wav,png}'],
        navigateFallbackDenylist: [/^\/healthz/, /^\/\.well-known\//],
        clientsClaim: true,
      },
      manifest: {
        name: 'Sametick',
        short_name: 'Sametick',
        theme_color: '#2563EB',
        background_color: '#2563EB',
        icons: [
          { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png' },
          {
            src: '/icons/icon-maskable-512.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'maskable',
          },
        ],
      },
    }),
    compression({ include: /\.(html|js|css|wav)$/ }),
  ],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1200,
  },
};

export default mergeConfig(createReactNativeWebConfig(false), productionConfig);
