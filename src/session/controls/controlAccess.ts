import type { ControlType } from '../../../protocol/controlEvent';
import { isSessionActive, type Session } from '../session';
import { canParticipantControl } from '../sharedState';
import type { TimerView } from './control';
import { canControlExpire, getControlRule } from './controlRules';

/** `laps-only`: the host is out of reach, so only the controls that never expire can be tapped. */
export type ControlAccess = 'full' | 'laps-only' | 'locked' | 'inactive';

export function getControlAccess(session: Session): ControlAccess {
  const { role, state, participantId, room, connection } = session;
  if (!state || !isSessionActive(session)) {
    return 'inactive';
  }
  if (!canParticipantControl(state, participantId)) {
    return 'locked';
  }
  return role === 'host' || (room.isHostConnected && connection !== 'offline')
    ? 'full'
    : 'laps-only';
}

export function hasControlRights(access: ControlAccess): boolean {
  return access === 'full' || access === 'laps-only';
}

export function isControlEnabled(
  type: ControlType,
  access: ControlAccess,
  view: TimerView,
): boolean {
  const isAllowed = canControlExpire(type)
    ? access === 'full'
    : hasControlRights(access);
  return isAllowed && getControlRule(type).isEnabled(view);
}
