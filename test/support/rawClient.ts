import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import type { JoinMessage, Role } from '../../protocol/clientMessages';
import type {
  RelayMessage,
  RelayMessageOf,
} from '../../protocol/relayMessages';
import type { SessionState } from '../../protocol/sessionState';
import { createSharedState } from '../../src/session/sharedState';
import { encodeState } from '../../src/session/stateCodec';
import { createRun } from '../../src/timer/run';
import { TABATA } from './setups';

const RECEIVE_TIMEOUT_MS = 20_000;

export function createSampleState(code: string): SessionState {
  const options = {
    ...TABATA,
    title: 'Morning circuit',
    guestsCanControl: false,
  };
  return encodeState(
    createSharedState(
      options,
      createRun('sample', options, Date.now()),
      code,
      randomUUID(),
    ),
  );
}

/** A real socket that speaks the wire protocol directly, without the app's session layer. */
export class RawClient {
  /** Received messages that `receiveMessage` has not returned yet. */
  readonly inbox: RelayMessage[] = [];
  readonly closeCode: Promise<number>;

  private constructor(
    readonly socket: WebSocket,
    readonly code: string,
  ) {
    socket.on('message', frame =>
      this.inbox.push(JSON.parse(frame.toString())),
    );
    this.closeCode = new Promise(resolve => socket.on('close', resolve));
  }

  static async connect(
    origin: string,
    code: string,
    options?: ClientOptions,
  ): Promise<RawClient> {
    const client = new RawClient(
      new WebSocket(`${origin}/relay?code=${code}`, options),
      code,
    );
    await once(client.socket, 'open');
    // A later error is followed by `close`, which `closeCode` reports.
    client.socket.on('error', () => {});
    return client;
  }

  send(message: object): void {
    this.socket.send(JSON.stringify(message));
  }

  sendJoin(role: Role, fields: Partial<JoinMessage> = {}): void {
    this.send({
      type: 'join',
      code: this.code,
      deviceId: randomUUID(),
      displayName: 'Guest-7K2M',
      role,
      ...fields,
    });
  }

  /** Resolves with the relay's answer. */
  join(
    role: Role,
    fields?: Partial<JoinMessage>,
  ): Promise<RelayMessageOf<'presence' | 'error'>> {
    this.sendJoin(role, fields);
    return this.receiveMessage('presence', 'error');
  }

  async receiveMessage<Type extends RelayMessage['type']>(
    ...types: Type[]
  ): Promise<RelayMessageOf<Type>> {
    const signal = AbortSignal.timeout(RECEIVE_TIMEOUT_MS);
    for (;;) {
      const index = this.inbox.findIndex(message =>
        types.some(type => type === message.type),
      );
      if (index !== -1) {
        return this.inbox.splice(index, 1)[0] as RelayMessageOf<Type>;
      }
      await once(this.socket, 'message', { signal });
    }
  }

  /** Resolves once the relay has handled everything sent so far, and its answers have arrived. */
  async flushMessages(): Promise<void> {
    this.send({ type: 'heartbeat', t0: -1 });
    while ((await this.receiveMessage('heartbeat')).t0 !== -1) {}
  }
}
