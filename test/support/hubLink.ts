import type { Connection, Frame, Member } from '../../backend/rooms/connection';
import type { Relay } from '../../backend/rooms/relay';
import {
  parseClientMessage,
  type ClientMessage,
} from '../../protocol/clientMessages';
import { HEARTBEAT_INTERVAL_MS } from '../../protocol/limits';
import type {
  OpenSocket,
  RelaySocket,
  SocketHandlers,
} from '../../src/types/realtime';
import {
  createDelayLine,
  type DelayLine,
  type Direction,
  type NetworkProfile,
} from './networkProfiles';
import type { Random } from './seededRandom';
import type { Timeline } from './virtualTime';

export interface LinkEnvironment {
  readonly relay: Relay;
  readonly timeline: Timeline;
  readonly random: Random;
}

/** The relay's end of one in-process socket. */
class HubConnection implements Connection {
  readonly address = 'hub';
  member: Member | null = null;
  private readonly relay: Relay;
  private readonly delayLines: Record<Direction, DelayLine>;
  private isOpen = true;

  constructor(
    private readonly environment: LinkEnvironment,
    private readonly link: HubLink,
    private handlers: SocketHandlers | null,
  ) {
    this.relay = environment.relay;
    this.delayLines = {
      uplink: createDelayLine(environment, 'uplink', () => link.profile),
      downlink: createDelayLine(environment, 'downlink', () => link.profile),
    };
  }

  /** Starts the handshake and returns the client's end. */
  connect(): RelaySocket {
    this.transmit('uplink', 'handshake', () => {
      if (this.link.isOnline) {
        this.delayLines.downlink(() => this.handlers?.onOpen());
        this.sendHeartbeats();
      } else {
        this.abort();
      }
    });
    return {
      send: frame => {
        this.link.sentFrames.push(frame);
        this.transmit('uplink', frame, () =>
          this.relay.handleMessage(this, parseClientMessage(frame)),
        );
      },
      close: () => {
        this.handlers = null;
        this.delayLines.uplink(() => this.abort());
      },
    };
  }

  send(frame: Frame): void {
    this.transmit('downlink', String(frame), () =>
      this.handlers?.onFrame(String(frame)),
    );
  }

  sendInFragments(head: Frame, tail: Frame): void {
    this.send(`${head}${tail}`);
  }

  close(): void {
    this.delayLines.downlink(() => this.abort());
  }

  abort(): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.relay.removeConnection(this);
      this.handlers?.onClose();
    }
  }

  private transmit(
    direction: Direction,
    frame: string,
    deliver: () => void,
  ): void {
    if (!this.link.shouldDropFrame(frame, direction)) {
      this.delayLines[direction](() => this.isOpen && deliver(), frame.length);
    }
  }

  private sendHeartbeats(): void {
    if (this.isOpen) {
      this.relay.sendHeartbeat(this);
      this.environment.timeline.setTimer(
        () => this.sendHeartbeats(),
        HEARTBEAT_INTERVAL_MS,
      );
    }
  }
}

/** One device's network. Its public fields can be changed at any time. */
export class HubLink {
  readonly sentFrames: string[] = [];
  isOnline = true;
  /** Frames for which this returns true are lost silently. */
  shouldDropFrame: (frame: string, direction: Direction) => boolean = () =>
    false;
  private connections: HubConnection[] = [];

  constructor(
    private readonly environment: LinkEnvironment,
    public profile: NetworkProfile,
  ) {}

  readonly openSocket: OpenSocket = (_code, handlers) => {
    const connection = new HubConnection(this.environment, this, handlers);
    this.connections.push(connection);
    return connection.connect();
  };

  countSentMessages(type: ClientMessage['type']): number {
    return this.sentFrames.filter(
      frame => parseClientMessage(frame)?.type === type,
    ).length;
  }

  /** Delivers `frame` to the device as if the relay had sent it. */
  injectFrame(frame: string): void {
    this.connections.at(-1)?.send(frame);
  }

  /** Closes the sockets and loses the frames in flight. */
  disconnect(): void {
    this.connections.splice(0).forEach(connection => connection.abort());
  }

  /** Connection attempts fail until `isOnline` is set again. */
  goOffline(): void {
    this.isOnline = false;
    this.disconnect();
  }
}
