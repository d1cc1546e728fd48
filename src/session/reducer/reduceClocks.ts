/** The events that adjust a clock, and the timeouts that the clocks decide. */
import {
  getAdjustedAmountMs,
  getDeviceMs,
  isClockVerified,
  observeClockReading,
  verifyClock,
  type ClockAdjustment,
  type ClockReading,
} from '../../timer/clock/deviceClock';
import {
  convertToDeviceMs,
  convertToHostMs,
  hasClockQuality,
  updateHostClock,
} from '../../timer/clock/hostClock';
import { retimeRun } from '../../timer/runLaps';
import { retimeOutbox } from '../outbox';
import { getFinishHostMs, updateHostState, type Session } from '../session';
import { updateState } from '../sharedState';
import type { SessionEventOf } from './sessionEvent';

/** The relay usually answers well within this. A dead socket must not delay an alarm for longer. */
const CLOCK_CHECK_TIMEOUT_MS = 900;
/** An adjustment that skips the finish makes the alarm late in any case, so its check can wait for a new socket. */
const SKIPPED_FINISH_TIMEOUT_MS = 8000;

/** Applies a sleep, or a step of the wall clock, before the event that reveals it. */
export function observeClocks(
  session: Session,
  reading: ClockReading,
): Session {
  const { role, hostClock } = session;
  const deviceClock = observeClockReading(session.deviceClock, reading);
  if (deviceClock === session.deviceClock) {
    return session;
  }
  const isEstimateLost = role === 'guest' && !isClockVerified(deviceClock);
  return {
    ...session,
    deviceClock,
    hostClock: isEstimateLost
      ? { ...hostClock, quality: 'unknown' }
      : hostClock,
  };
}

/** Reverts `falseAdjustments`, in the clock and in every time that was taken since. */
export function reduceClockVerified(
  session: Session,
  falseAdjustments: readonly ClockAdjustment[],
): Session {
  function correctHostMs(hostMs: number): number {
    const deviceMs = convertToDeviceMs(session.hostClock, hostMs);
    return convertToHostMs(
      session.hostClock,
      deviceMs - getAdjustedAmountMs(falseAdjustments, deviceMs),
    );
  }
  const verifiedSession = {
    ...session,
    deviceClock: verifyClock(session.deviceClock, falseAdjustments),
  };
  return updateHostState(retimeOutbox(verifiedSession, correctHostMs), state =>
    updateState(state, {
      clockEpoch: state.clockEpoch + 1,
      run: {
        ...retimeRun(state.run, correctHostMs),
        // A finish that is still due on the corrected clock is committed again at once.
        isFinished: state.run.isFinished && falseAdjustments.length === 0,
      },
      previousRun:
        state.previousRun && retimeRun(state.previousRun, correctHostMs),
    }),
  );
}

export function reduceClockEstimated(
  session: Session,
  event: SessionEventOf<'clockEstimated'>,
  monotonicMs: number,
): Session {
  const hostClock = updateHostClock(
    session.hostClock,
    event,
    session.deviceClock,
    monotonicMs,
  );
  return retimeOutbox({ ...session, hostClock }, hostMs =>
    convertToHostMs(hostClock, convertToDeviceMs(session.hostClock, hostMs)),
  );
}

/** The device time at which `adjustment` is trusted without the relay's answer. */
function getCheckDeadlineMs(
  session: Session,
  { fromDeviceMs, amountMs }: ClockAdjustment,
): number {
  const { connection, hostClock } = session;
  const toDeviceMs = fromDeviceMs + amountMs;
  const skipsFinish =
    convertToHostMs(hostClock, toDeviceMs) >= getFinishHostMs(session);
  if (skipsFinish && connection !== 'offline') {
    return toDeviceMs + SKIPPED_FINISH_TIMEOUT_MS;
  }
  return connection === 'live'
    ? toDeviceMs + CLOCK_CHECK_TIMEOUT_MS
    : -Infinity;
}

export function updateTimeouts(session: Session, monotonicMs: number): Session {
  const {
    deviceClock,
    hostClock,
    lifecycle,
    isStateIncomplete,
    hostDeadlineMs,
  } = session;
  if (
    lifecycle === 'joining' &&
    !isStateIncomplete &&
    hasClockQuality(hostClock, 'rough')
  ) {
    return {
      ...session,
      lifecycle: 'open',
      hostDeadlineMs: null,
      isHostOverdue: false,
    };
  }
  const deviceMs = getDeviceMs(deviceClock, monotonicMs);
  const isClockTrusted = deviceClock.unverifiedAdjustments.every(
    adjustment => deviceMs >= getCheckDeadlineMs(session, adjustment),
  );
  const isHostOverdue = deviceMs >= (hostDeadlineMs ?? Infinity);
  return isClockTrusted === session.isClockTrusted &&
    isHostOverdue === session.isHostOverdue
    ? session
    : { ...session, isClockTrusted, isHostOverdue };
}
