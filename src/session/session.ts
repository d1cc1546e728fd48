/** One device's whole view of a session, in either role. Only `reduceSession` changes it. */
import type { Role } from '../../protocol/clientMessages';
import type { ControlType } from '../../protocol/controlEvent';
import type { ErrorReason, Participant } from '../../protocol/relayMessages';
import type { Author } from '../../protocol/run';
import type { AppliedControl } from '../../protocol/sessionState';
import { getDeviceMs, type DeviceClock } from '../timer/clock/deviceClock';
import { convertToHostMs, type HostClock } from '../timer/clock/hostClock';
import type { Cue } from '../timer/cues';
import { getHostMsAtElapsed } from '../timer/elapsed';
import { getTiming } from '../timer/run';
import type { ConnectionStatus } from '../types/realtime';
import {
  REFUSAL_REASONS,
  type Control,
  type RefusalReason,
} from './controls/control';
import type { SharedState } from './sharedState';

/** `contested`: another host claimed the code first after a relay restart. */
export type ShareStatus = 'private' | 'claiming' | 'shared' | 'contested';

/**
 * `joining` lasts until a guest has the host's state and clock. `replaced`: another tab
 * hosts now. A session that was `left` keeps its record, and a `discarded` one does not.
 */
export type Lifecycle = 'joining' | 'open' | 'replaced' | 'left' | 'discarded';

/** `host-lost`: another person's lap, which the host once had and only its author can offer again. */
export const HOLD_REASONS = [...REFUSAL_REASONS, 'host-lost'] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

/** A control that the host's state does not reflect yet. */
export interface PendingControl {
  control: Control;
  /** While true, its time follows the clock estimate and it is not sent. */
  isProvisional: boolean;
  /** Why the host cannot take it at present. */
  holdReason: HoldReason | null;
}

export type Notice =
  | { type: 'cue'; cue: Cue }
  | { type: 'control'; control: AppliedControl }
  | { type: 'refusal'; controlType: ControlType; reason: RefusalReason }
  | { type: 'pause-kept'; totalMs: number };

export interface Room {
  /** Whether the relay has answered this socket's `join`. */
  isEntered: boolean;
  isHostConnected: boolean;
  /** The relay's reason for refusing the latest `join`. */
  joinError: ErrorReason | null;
  participants: Participant[];
  participantCount: number;
  unversionedCount: number;
  publicUrl: string | null;
}

/** The part of a session that survives a reload. */
export interface DurableSession {
  /** Random for a host; the code for a guest. */
  id: string;
  role: Role;
  /** Empty until the relay has answered a guest's first `join`. */
  participantId: string;
  /** What leads back to the same room: a host's secret key, or a guest's copy of its public tag. */
  roomKey: string | null;
  shareStatus: ShareStatus;
  /** In tap order. */
  outbox: PendingControl[];
  /** Whether this guest chose to run on without the host. */
  keepsGoing: boolean;
}

export interface Session extends DurableSession {
  code: string;
  deviceId: string;
  displayName: string;
  lifecycle: Lifecycle;
  /** The host's latest known state. Null until a guest has received one. */
  state: SharedState | null;
  /** `state` with the outbox applied. */
  predictedState: SharedState | null;
  /** Whether this guest is known to have missed a state. */
  isStateIncomplete: boolean;
  deviceClock: DeviceClock;
  hostClock: HostClock;
  /** False for a moment after a clock adjustment, while the relay checks it. */
  isClockTrusted: boolean;
  connection: ConnectionStatus;
  room: Room;
  /** Device time at which a guest stops waiting for the host. */
  hostDeadlineMs: number | null;
  isHostOverdue: boolean;
  /** What the user must be told. A new array for each event that has something to tell. */
  notices: Notice[];
}

/** Whether the session sends, receives and accepts taps. */
export function isSessionActive({ lifecycle, state }: Session): boolean {
  return (lifecycle === 'joining' || lifecycle === 'open') && !state?.isEnded;
}

export function isHostReachable({ room }: Session): boolean {
  return room.isEntered && room.isHostConnected;
}

export function isCodeClaimed(shareStatus: ShareStatus): boolean {
  return shareStatus === 'shared' || shareStatus === 'contested';
}

export function getHostMs(
  { deviceClock, hostClock }: Session,
  monotonicMs: number,
): number {
  return convertToHostMs(hostClock, getDeviceMs(deviceClock, monotonicMs));
}

export function getOwnAuthor({ participantId, displayName }: Session): Author {
  return { id: participantId, displayName };
}

/** Changes the state if this device is the active host. */
export function updateHostState(
  session: Session,
  update: (state: SharedState) => SharedState,
): Session {
  if (session.role !== 'host' || !session.state || !isSessionActive(session)) {
    return session;
  }
  const state = update(session.state);
  return state === session.state ? session : { ...session, state };
}

/** Infinity unless the timer is running toward an end. */
export function getFinishHostMs({ predictedState }: Session): number {
  const timing = predictedState && getTiming(predictedState.run);
  return timing?.status === 'running'
    ? getHostMsAtElapsed(timing, timing.totalMs)
    : Infinity;
}

/** A clock that may have been set forward is not allowed to reach the finish. */
export function getFinishLimitHostMs(session: Session): number {
  return session.isClockTrusted ? Infinity : getFinishHostMs(session) - 1;
}
