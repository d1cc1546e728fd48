import { readFile } from 'node:fs/promises';
import { mergeConfig, type Plugin, type UserConfig } from 'vite';
import { createReactNativeWebConfig } from '../web/reactNativeWeb.mts';

const LAB_PATH = '/lab';

/** The URL at which Vite serves a file from outside its root. */
function getModuleUrl(relativePath: string): string {
  return `/@fs${decodeURI(new URL(relativePath, import.meta.url).pathname)}`;
}

/** Serves the real relay on Vite's port. */
function serveRelay(): Plugin {
  return {
    name: 'serve-relay',
    async configureServer(server) {
      // Loaded through Vite, because Node cannot import the backend's TypeScript into a config file.
      const { attachRelay } = await server.ssrLoadModule(
        getModuleUrl('./relay.mts'),
      );
      attachRelay(server.httpServer);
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
        const html = template.replace('./main.tsx', getModuleUrl('./main.tsx'));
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
