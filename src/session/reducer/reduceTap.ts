import { hasClockQuality } from '../../timer/clock/hostClock';
import { getTimerView, type Control } from '../controls/control';
import { getControlAccess, isControlEnabled } from '../controls/controlAccess';
import { getControlRule } from '../controls/controlRules';
import { createPendingControl } from '../outbox';
import {
  getFinishLimitHostMs,
  getHostMs,
  getOwnAuthor,
  type Session,
} from '../session';
import type { SessionEventOf } from './sessionEvent';

/** Puts an enabled control in the outbox, as the user saw the timer at the tap. */
export function reduceTap(
  session: Session,
  { request, eventId, tapMonotonicMs }: SessionEventOf<'tap'>,
): Session {
  const state = session.predictedState;
  if (!state) {
    return session;
  }
  const sentAtHostMs = getHostMs(session, tapMonotonicMs);
  const tapHostMs = Math.round(sentAtHostMs);
  const view = getTimerView(
    state,
    Math.min(tapHostMs, getFinishLimitHostMs(session)),
  );
  if (!isControlEnabled(request.type, getControlAccess(session), view)) {
    return session;
  }

  const envelope = {
    eventId,
    runId: state.run.id,
    sentAtHostMs,
    baseVersion: state.version,
    byDeviceId: session.deviceId,
    author: getOwnAuthor(session),
  };
  const context: object | undefined = getControlRule(
    request.type,
  ).captureContext?.(state, tapHostMs);
  const controls: Control[] = [{ ...envelope, ...context, ...request }];
  const isLap = request.type === 'lap';
  if (isLap && !hasClockQuality(session.hostClock, 'converged')) {
    controls.push({
      ...envelope,
      type: 'retimeLap',
      eventId: `${eventId}-time`,
      lapId: eventId,
    });
  }
  return {
    ...session,
    outbox: [
      ...session.outbox,
      ...controls.map(control => createPendingControl(session, control)),
    ],
    keepsGoing: session.keepsGoing || (isLap && !session.room.isHostConnected),
  };
}
