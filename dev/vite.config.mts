import { readFile } from 'node:fs/promises';
import { mergeConfig, type Plugin, type UserConfig } from 'vite';
import { parseSettings } from '../backend/settings';
import { createSocketServer } from '../backend/socketServer';
import { createReactNativeWebConfig } from '../web/reactNativeWeb.mts';

const LAB_PATH = '/lab';

/** Serves the real relay on Vite's port. */
function serveRelay(): Plugin {
  return {
    name: 'serve-relay',
    configureServer({ httpServer }) {
      const socketServer = createSocketServer(parseSettings(process.env));
      httpServer?.on('upgrade', socketServer.handleUpgrade);
      httpServer?.on('close', socketServer.close);
    },
  };
}

/** Serves dev/lab.html, which is outside Vite's root so that no build can include it. */
function serveLab(): Plugin {
  return {
    name: 'serve-lab',
    configureServer(server) {
      server.middlewares.use(LAB_PATH, async (_request, response) => {
        const template = await readFile('dev/lab.html', 'utf8');
        const html = template.replace(
          './main.tsx',
          `/@fs${new URL('./main.tsx', import.meta.url).pathname}`,
        );
        response
          .setHeader('Content-Type', 'text/html')
          .end(await server.transformIndexHtml(LAB_PATH, html));
      });
    },
  };
}

const developmentConfig: UserConfig = {
  plugins: [serveRelay(), serveLab()],
  server: { host: '127.0.0.1', port: Number(process.env.PORT ?? 5173) },
};

export default mergeConfig(createReactNativeWebConfig(true), developmentConfig);
