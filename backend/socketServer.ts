import { createHash, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { RELAY_PATH } from '../protocol/clientMessages';
import { MAX_HOST_FRAME_BYTES } from '../protocol/limits';
import { HeartbeatSchedule } from './heartbeatSchedule';
import { createAddressResolver } from './limits/clientAddress';
import { createCodeLimiter } from './limits/codeLimiter';
import { SocketCounter } from './limits/socketCounter';
import type { RelayEnvironment } from './rooms/connection';
import { Relay } from './rooms/relay';
import type { ServerSettings } from './settings';
import { SocketConnection } from './socketConnection';

const CLOSE_GOING_AWAY = 1001;
/** A peer that does not answer a close frame is terminated after this time. */
const CLOSE_TIMEOUT_MS = 1000;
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
  const serverOptions = {
    noServer: true,
    clientTracking: false,
    closeTimeout: CLOSE_TIMEOUT_MS,
    path: RELAY_PATH,
    maxPayload: MAX_HOST_FRAME_BYTES,
  };
  const server = new WebSocketServer(serverOptions);

  const connections = new Map<WebSocket, SocketConnection>();
  const heartbeats = new HeartbeatSchedule();

  // The listeners are shared, because closures for each socket would add about 0.5 KiB to it.
  function handleMessage(this: WebSocket, frame: Buffer): void {
    connections.get(this)?.handleFrame(frame);
  }
  function handlePing(this: WebSocket): void {
    connections.get(this)?.chargePing();
  }
  function handlePong(this: WebSocket): void {
    connections.get(this)?.handlePong();
  }
  function handleClose(this: WebSocket): void {
    const connection = connections.get(this);
    if (connection) {
      connections.delete(this);
      heartbeats.removeConnection(connection);
      socketCounter.removeSocket(connection.address);
      relay.removeConnection(connection);
    }
  }

  function acceptSocket(socket: WebSocket, request: IncomingMessage): void {
    socket.on('error', ignoreSocketError);
    const connection = new SocketConnection(
      socket,
      request.socket,
      resolveAddress(request),
      relay,
    );
    if (!socketCounter.tryAddSocket(connection.address)) {
      relay.refuseConnection(connection, 'too-many-sockets');
      return;
    }
    connections.set(socket, connection);
    heartbeats.addConnection(connection);
    socket
      .on('message', handleMessage)
      .on('ping', handlePing)
      .on('pong', handlePong)
      .on('close', handleClose);
    relay.sendHeartbeat(connection);
  }

  return {
    relay,
    handleUpgrade(request, stream, head) {
      if (!server.shouldHandle(request)) {
        return false;
      }
      server.handleUpgrade(request, stream, head, acceptSocket);
      return true;
    },
    close() {
      server.close();
      heartbeats.stop();
      for (const socket of connections.keys()) {
        socket.close(CLOSE_GOING_AWAY);
      }
    },
  };
}
