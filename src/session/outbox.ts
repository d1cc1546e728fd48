/** A device's controls between the tap and the host's state that reflects them. */
import { hasClockQuality } from '../timer/clock/hostClock';
import { findLap } from '../timer/runLaps';
import { applyControl, type ControlOutcome } from './controls/applyControl';
import type { Control, RefusalReason } from './controls/control';
import { canControlExpire, getControlRule } from './controls/controlRules';
import {
  isSessionActive,
  type DurableSession,
  type Notice,
  type PendingControl,
  type Session,
} from './session';

/** A lap or a change to one stays until the host can take it. */
function isKeptAfterRefusal({ type }: Control, reason: RefusalReason): boolean {
  return type === 'lap' || (!canControlExpire(type) && reason !== 'name-limit');
}

function listNotices(
  pending: PendingControl,
  { control, refusal }: ControlOutcome,
): Notice[] {
  if (control.type === 'lap' && pending.control.type === 'pause') {
    return [{ type: 'pause-kept', totalMs: control.totalMs ?? 0 }];
  }
  // Whoever replaced the run is announced by name, which explains the lost control.
  const isSilent =
    refusal === 'superseded' ||
    refusal === 'unknown-lap' ||
    control.type === 'retimeLap' ||
    (refusal === 'run-ended' && control.type !== 'lap');
  return refusal && !pending.holdReason && !isSilent
    ? [{ type: 'refusal', controlType: control.type, reason: refusal }]
    : [];
}

/**
 * Applies the outbox to the state, in order. On the active host the result is the new state.
 * Elsewhere it is a prediction, and a control leaves the outbox once the state reflects it.
 */
export function evaluateOutbox(session: Session, hostNowMs: number): Session {
  if (!session.state) {
    return session;
  }
  const hasAuthority = session.role === 'host' && isSessionActive(session);
  const outbox: PendingControl[] = [];
  const notices: Notice[] = [];
  let state = session.state;

  for (const pending of session.outbox) {
    if (
      pending.holdReason === 'host-lost' &&
      !findLap(state.run, pending.control.eventId)
    ) {
      outbox.push(pending);
      continue;
    }
    const outcome = applyControl(state, pending.control, hostNowMs);
    const { control, refusal } = outcome;
    const isKept = refusal
      ? isKeptAfterRefusal(control, refusal)
      : !hasAuthority && (outcome.state !== state || pending.isProvisional);
    if (isKept) {
      const isUnchanged =
        control === pending.control && refusal === pending.holdReason;
      outbox.push(
        isUnchanged ? pending : { ...pending, control, holdReason: refusal },
      );
    }
    notices.push(...listNotices(pending, outcome));
    state = outcome.state;
  }

  const isOutboxUnchanged = session.outbox.every(
    (pending, index) => pending === outbox[index],
  );
  return {
    ...session,
    state: hasAuthority ? state : session.state,
    predictedState: state,
    outbox: isOutboxUnchanged ? session.outbox : outbox,
    notices: notices.length > 0 ? notices : session.notices,
  };
}

/** Adds the laps of `offeredControls` that the outbox does not hold yet. */
export function addPendingLaps(
  session: Session,
  offeredControls: readonly PendingControl[],
): Session {
  const knownIds = new Set(
    session.outbox.map(({ control }) => control.eventId),
  );
  const newLaps = offeredControls.filter(
    ({ control }) => control.type === 'lap' && !knownIds.has(control.eventId),
  );
  return newLaps.length === 0
    ? session
    : { ...session, outbox: [...newLaps, ...session.outbox] };
}

/** Moves the provisional taps to their corrected host times, and releases those that are now exact enough. */
export function retimeOutbox(
  session: Session,
  correctHostMs: (hostMs: number) => number,
): Session {
  if (!session.outbox.some(pending => pending.isProvisional)) {
    return session;
  }
  const outbox = session.outbox.map(pending => {
    const { control, isProvisional } = pending;
    return isProvisional
      ? {
          ...pending,
          control: {
            ...control,
            sentAtHostMs: correctHostMs(control.sentAtHostMs),
          },
          isProvisional: createPendingControl(session, control).isProvisional,
        }
      : pending;
  });
  return { ...session, outbox };
}

export function createPendingControl(
  { hostClock }: Session,
  control: Control,
): PendingControl {
  const { minClockQuality } = getControlRule(control.type);
  return {
    control,
    isProvisional: !hasClockQuality(hostClock, minClockQuality),
    holdReason: null,
  };
}

/**
 * The controls that may be in flight together. One that needs the current version travels
 * alone, and a pause goes ahead of any backlog of laps.
 */
export function listSendableControls({ outbox }: Session): Control[] {
  const controls = outbox
    .filter(({ isProvisional, holdReason }) => !isProvisional && !holdReason)
    .map(({ control }) => control);
  const barrierIndex = controls.findIndex(
    ({ type }) => getControlRule(type).needsCurrentVersion,
  );
  const batch =
    barrierIndex === -1
      ? controls
      : controls.slice(0, Math.max(barrierIndex, 1));
  return [
    ...batch.filter(({ type }) => canControlExpire(type)),
    ...batch.filter(({ type }) => !canControlExpire(type)),
  ];
}

/** This device's own laps that the host does not have. */
export function listUndeliveredLaps({
  outbox,
}: DurableSession): PendingControl[] {
  return outbox.filter(
    ({ control, holdReason }) =>
      control.type === 'lap' && holdReason !== 'host-lost',
  );
}
