import type { Server } from 'node:http';
import { parseSettings } from '../backend/settings';
import { createSocketServer } from '../backend/socketServer';

export function attachRelay(httpServer: Server): void {
  const socketServer = createSocketServer(parseSettings(process.env));
  httpServer.on('upgrade', socketServer.handleUpgrade);
  httpServer.on('close', socketServer.close);
}
