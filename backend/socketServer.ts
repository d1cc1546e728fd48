import { createHash, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout } from 'node:timers';
import { WebSocketServer, type WebSocket } from 'ws';
import { RELAY_PATH } from '../protocol/clientMessages';
import { MAX_HOST_FRAME_BYTES } from '../protocol/limits';
import { createAddressResolver } from './limits/clientAddress';
import { createCodeLimiter } from './limits/codeLimiter';
import { SocketCounter } from './limits/socketCounter';
import type { RelayEnvironment } from './rooms/connection';
import { Relay } from './rooms/relay';
import type { ServerSettings } from './settings';
import { SocketConnection } from './socketConnection';

const CLOSE_GOING_AWAY = 1001;
const SHUTDOWN_TIMEOUT_MS = 1000;
/** 132 bits in base64url. */
const HOST_TAG_LENGTH = 22;

export interface SocketServer {
  relay: Relay;
  /** Returns false, and leaves `stream` untouched, for a path other than the relay's. */
  handleUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): boolean;
  close(): void;
}

function createEnvironment(publicUrl: string | undefined): RelayEnvironment {
  return {
    relayId: randomBytes(6).toString('base64url'),
    publicUrl,
    getNowMs: () => performance.timeOrigin + performance.now(),
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    encodeBroadcast: text => Buffer.from(text),
    hashSecret: secret =>
      createHash('sha256')
        .update(secret)
        .digest('base64url')
        .slice(0, HOST_TAG_LENGTH),
  };
}

/** ws closes the socket after a protocol error; without a listener the error would be thrown. */
function ignoreSocketError(): void {}

export function createSocketServer(settings: ServerSettings): SocketServer {
  const relay = new Relay(
    createEnvironment(settings.PUBLIC_URL),
    createCodeLimiter(settings.MAX_SOCKETS_PER_ADDRESS),
  );
  const resolveAddress = createAddressResolver(settings.TRUSTED_PROXIES);
  const socketCounter = new SocketCounter(settings.MAX_SOCKETS_PER_ADDRESS);
  const server = new WebSocketServer({
    noServer: true,
    path: RELAY_PATH,
    maxPayload: MAX_HOST_FRAME_BYTES,
  });

  return {
    relay,
    handleUpgrade(request, stream, head) {
      if (!server.shouldHandle(request)) {
        return false;
      }
      server.handleUpgrade(request, stream, head, socket =>
        acceptSocket(socket, stream, resolveAddress(request)),
      );
      return true;
    },
    close() {
      server.close();
      server.clients.forEach(socket => socket.close(CLOSE_GOING_AWAY));
      setTimeout(
        () => server.clients.forEach(socket => socket.terminate()),
        SHUTDOWN_TIMEOUT_MS,
      ).unref();
    },
  };

  function acceptSocket(
    socket: WebSocket,
    stream: Duplex,
    address: string,
  ): void {
    socket.on('error', ignoreSocketError);
    const connection = new SocketConnection(socket, stream, address, relay);
    if (!socketCounter.tryAddSocket(address)) {
      relay.refuseConnection(connection, 'too-many-sockets');
      return;
    }
    socket.on('close', () => socketCounter.removeSocket(address));
    connection.start();
  }
}
