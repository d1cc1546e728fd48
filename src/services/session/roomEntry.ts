import type { Role } from '../../../protocol/clientMessages';
import type { RelayMessage } from '../../../protocol/relayMessages';
import { generateSessionCode } from '../../../protocol/sessionCode';
import { applyJitter, generateHexId } from '../../primitives/random';
import { RestartableTimer } from '../../primitives/restartableTimer';
import { isSessionActive, type Session } from '../../session/session';
import type { JoinRequest } from '../../types/realtime';
import type { ChannelContext, SessionEffect } from './sessionEffect';

const RETRY_DELAYS_MS: Record<Role, number> = { guest: 1000, host: 3000 };

export function createJoinRequest({
  role,
  code,
  deviceId,
  displayName,
  roomKey,
  state,
}: Session): JoinRequest {
  const request = { role, code, deviceId, displayName };
  return role === 'host'
    ? { ...request, hostKey: roomKey ?? undefined, hostEpoch: state?.hostEpoch }
    : { ...request, hostTag: roomKey ?? undefined };
}

/** A host whose code is contested keeps claiming it. */
function needsJoin({ connection, shareStatus, room }: Session): boolean {
  return (
    connection === 'live' &&
    shareStatus !== 'private' &&
    (!room.isEntered || shareStatus === 'contested')
  );
}

/** Enters the session's room on each new socket, and keeps this device's name current there. */
export class RoomEntry implements SessionEffect {
  private readonly clientId: string;
  private readonly retryTimer: RestartableTimer;
  private sentName = '';

  constructor(
    private readonly context: ChannelContext,
    private readonly checkRecord: () => Promise<unknown>,
  ) {
    this.clientId = generateHexId(context.services.random);
    this.retryTimer = new RestartableTimer(context.services.scheduler, () =>
      this.sendJoin(),
    );
  }

  handleChange(session: Session, previous: Session): void {
    if (!needsJoin(session)) {
      this.retryTimer.stop();
    } else if (!needsJoin(previous) || session.code !== previous.code) {
      void this.sendJoin();
    }
    if (session.room.isEntered && session.displayName !== this.sentName) {
      this.sentName = session.displayName;
      this.context.channel.send({ type: 'rename', displayName: this.sentName });
    }
  }

  handleMessage(message: RelayMessage): void {
    const { services, getSession, dispatch } = this.context;
    // Nobody has seen the code yet, so another can take its place.
    if (
      message.type === 'error' &&
      message.reason === 'code-taken' &&
      getSession().shareStatus === 'claiming'
    ) {
      dispatch({
        type: 'replaceCode',
        code: generateSessionCode(services.random.getBytes),
      });
    }
  }

  stop(): void {
    this.retryTimer.stop();
  }

  private async sendJoin(): Promise<void> {
    const { channel, services, getSession, getSettings } = this.context;
    this.retryTimer.start(
      applyJitter(services.random, RETRY_DELAYS_MS[getSession().role], 0.3),
    );
    // Another tab may have taken over or ended the session since this one was last connected.
    await this.checkRecord();
    const session = getSession();
    if (isSessionActive(session)) {
      this.sentName = session.displayName;
      channel.join({
        ...createJoinRequest(session),
        clientId: this.clientId,
        deviceSecret: getSettings().deviceSecret,
      });
    }
  }
}
