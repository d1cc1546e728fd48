import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createRequestHandler } from './requestHandler';
import type { Relay } from './rooms/relay';
import type { ServerSettings } from './settings';
import { createSocketServer } from './socketServer';

/** Lets a whole lecture hall connect at once. Node's default is 511. */
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  origin: string;
  relay: Relay;
  close(): Promise<void>;
}

/** Serves the web app in `webDirectory` and the relay on one port. */
export async function startServer(
  settings: ServerSettings,
  webDirectory: string,
): Promise<RunningServer> {
  const socketServer = createSocketServer(settings);
  const httpServer = createServer(createRequestHandler(settings, webDirectory));
  httpServer.on('upgrade', (request, stream, head) => {
    if (!socketServer.handleUpgrade(request, stream, head)) {
      stream.destroy();
    }
  });

  httpServer.listen({
    port: settings.PORT,
    host: settings.HOST,
    backlog: LISTEN_BACKLOG,
  });
  await once(httpServer, 'listening').catch((error: Error) => {
    throw new Error(
      `Cannot listen on HOST=${settings.HOST} PORT=${settings.PORT}: ${error.message}`,
    );
  });
  const { address, family, port } = httpServer.address() as AddressInfo;

  return {
    origin: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    relay: socketServer.relay,
    async close() {
      socketServer.close();
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
