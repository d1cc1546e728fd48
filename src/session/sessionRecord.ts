/** Opens sessions, and converts them to and from their stored records. */
import { HOST_PARTICIPANT_ID } from '../../protocol/run';
import type { SessionOptions } from '../../protocol/timerSetup';
import {
  createDeviceClock,
  getDeviceMs,
  type ClockReading,
} from '../timer/clock/deviceClock';
import { createHostClock } from '../timer/clock/hostClock';
import { createRun } from '../timer/run';
import { evaluateOutbox, listUndeliveredLaps } from './outbox';
import {
  getHostMs,
  updateHostState,
  type DurableSession,
  type Session,
} from './session';
import {
  createSharedState,
  updateState,
  type SharedState,
} from './sharedState';

const JOIN_TIMEOUT_MS = 8000;
const GUEST_RECORD_LIFETIME_MS = 2 * 24 * 60 * 60 * 1000;

export interface SessionRecord extends DurableSession {
  state: SharedState;
  /** The host's clock minus this device's wall clock, which carries the time across launches. */
  clockSkewMs: number;
  savedAtWallMs: number;
}

/** The device at the instant that it opens a session. */
export interface DeviceContext {
  deviceId: string;
  displayName: string;
  reading: ClockReading;
  countsSleep: boolean;
}

/** Values from a secure random source. */
export interface HostIdentifiers {
  sessionId: string;
  runId: string;
  code: string;
  hostKey: string;
}

export function createHostRecord(
  options: SessionOptions,
  { sessionId, runId, code, hostKey }: HostIdentifiers,
  deviceId: string,
  wallMs: number,
): SessionRecord {
  return {
    id: sessionId,
    role: 'host',
    participantId: HOST_PARTICIPANT_ID,
    roomKey: hostKey,
    shareStatus: 'private',
    outbox: [],
    keepsGoing: false,
    state: createSharedState(
      options,
      createRun(runId, options, wallMs),
      code,
      deviceId,
    ),
    clockSkewMs: 0,
    savedAtWallMs: wallMs,
  };
}

function getDurableSession(source: DurableSession): DurableSession {
  const { id, role, participantId, roomKey, shareStatus, outbox, keepsGoing } =
    source;
  return { id, role, participantId, roomKey, shareStatus, outbox, keepsGoing };
}

/** Null until a guest has a state. */
export function createSessionRecord(
  session: Session,
  monotonicMs: number,
): SessionRecord | null {
  const wallMs = monotonicMs + session.deviceClock.wallOriginMs;
  return (
    session.state && {
      ...getDurableSession(session),
      state: session.state,
      clockSkewMs: getHostMs(session, monotonicMs) - wallMs,
      savedAtWallMs: Math.floor(wallMs),
    }
  );
}

/** If the wall clock was set back while the app was closed, the session resumes at its last save. */
export function getRecordHostMs(
  { clockSkewMs, savedAtWallMs }: SessionRecord,
  wallMs: number,
): number {
  return Math.max(wallMs, savedAtWallMs) + clockSkewMs;
}

function createSession(
  durableSession: DurableSession,
  code: string,
  clockSkewMs: number,
  { deviceId, displayName, reading, countsSleep }: DeviceContext,
): Session {
  const isHost = durableSession.role === 'host';
  return {
    ...durableSession,
    code,
    deviceId,
    displayName,
    lifecycle: 'open',
    state: null,
    predictedState: null,
    isStateIncomplete: !isHost,
    deviceClock: createDeviceClock(reading, clockSkewMs, countsSleep),
    hostClock: createHostClock(
      isHost ? 'converged' : 'unknown',
      reading.monotonicMs,
    ),
    isClockTrusted: true,
    connection: 'connecting',
    room: {
      isEntered: false,
      isHostConnected: true,
      joinError: null,
      participants: [],
      participantCount: 1,
      unversionedCount: 0,
      publicUrl: null,
    },
    hostDeadlineMs: null,
    isHostOverdue: false,
    notices: [],
  };
}

export function restoreSession(
  record: SessionRecord,
  device: DeviceContext,
): Session {
  const { wallMs } = device.reading;
  const hostNowMs = getRecordHostMs(record, wallMs);
  const session = createSession(
    getDurableSession(record),
    record.state.code,
    hostNowMs - wallMs,
    device,
  );
  // The epoch follows the clock, so that it also rises when the last one could not be stored.
  const claimedSession = updateHostState(
    { ...session, state: record.state },
    state =>
      updateState(state, {
        hostEpoch: Math.max(state.hostEpoch + 1, Math.ceil(hostNowMs)),
      }),
  );
  return evaluateOutbox(claimedSession, hostNowMs);
}

/** `record` is what this device kept from an earlier visit, whose laps may be undelivered. */
export function createJoiningSession(
  code: string,
  record: SessionRecord | null,
  device: DeviceContext,
): Session {
  const newGuest: DurableSession = {
    id: code,
    role: 'guest',
    participantId: '',
    roomKey: null,
    shareStatus: 'shared',
    outbox: [],
    keepsGoing: false,
  };
  const session = record
    ? restoreSession(record, device)
    : createSession(newGuest, code, 0, device);
  return {
    ...session,
    lifecycle: 'joining',
    hostDeadlineMs:
      getDeviceMs(session.deviceClock, device.reading.monotonicMs) +
      JOIN_TIMEOUT_MS,
  };
}

export function isRecordNewer(
  record: SessionRecord,
  { state }: Session,
): boolean {
  return (
    !state ||
    (record.state.hostEpoch - state.hostEpoch ||
      record.state.version - state.version) > 0
  );
}

/** Guests often just close the app. Their copy goes after a while, unless it has laps to deliver; its run becomes a result. */
export function isRecordExpired(
  record: SessionRecord,
  wallMs: number,
): boolean {
  return (
    record.role === 'guest' &&
    wallMs - record.savedAtWallMs > GUEST_RECORD_LIFETIME_MS &&
    listUndeliveredLaps(record).length === 0
  );
}
