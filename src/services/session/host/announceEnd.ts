import { isCodeClaimed, type Session } from '../../../session/session';
import type { SharedState } from '../../../session/sharedState';
import { encodeState } from '../../../session/stateCodec';
import type { RealtimeChannel } from '../../../types/realtime';
import type { Scheduler } from '../../../types/time';
import { createJoinRequest } from '../roomEntry';

/** By then the guests have stopped of their own accord. */
const ANNOUNCEMENT_TIMEOUT_MS = 5 * 60 * 1000;
/** No clock reading is negative, so this marks the relay's answer. */
const CONFIRMATION_T0 = -1;

type EndedSession = Session & { state: SharedState };

export function mustAnnounceEnd(session: Session): session is EndedSession {
  return (
    session.role === 'host' &&
    session.state?.isEnded === true &&
    isCodeClaimed(session.shareStatus)
  );
}

/** Takes over `channel`, and sends the final state until the relay is known to have it. */
export function announceEnd(
  channel: RealtimeChannel,
  scheduler: Scheduler,
  session: EndedSession,
): void {
  function sendFinalState(): void {
    channel.join(createJoinRequest(session));
    channel.send({ type: 'state', state: encodeState(session.state) });
    channel.send({ type: 'heartbeat', t0: CONFIRMATION_T0 });
  }
  const cancelTimeout = scheduler.setTimer(
    () => channel.leave(),
    ANNOUNCEMENT_TIMEOUT_MS,
  );
  channel.onStatus(sendFinalState);
  channel.onMessage(message => {
    if (message.type === 'heartbeat' && message.t0 === CONFIRMATION_T0) {
      cancelTimeout();
      channel.leave();
    }
  });
  sendFinalState();
}
