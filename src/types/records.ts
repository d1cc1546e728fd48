/** What the app stores on the device. */
import type { ControlEvent } from '../../protocol/controlEvent';
import type { TimerSetup } from '../../protocol/sessionState';
import type { Run } from '../timer/run';

export interface Preset extends TimerSetup {
  id: string;
  name: string;
  guestsCanControl: boolean;
  lastUsedAt: number;
}

export interface Settings {
  sound: boolean;
  vibration: boolean;
  warningCues: boolean;
  halfwayCue: boolean;
  alertWhenHidden: boolean;
  keepAwake: boolean;
  clock24h: boolean;
  /** Empty when the user has chosen none; `defaultName` applies then. */
  displayName: string;
  defaultName: string;
  deviceId: string;
}

/** Lets a host resume after a reload or a restart. */
export interface RecoveryRecord {
  id: string;
  run: Run;
  appliedEventIds: string[];
  hostKey: string;
  isShared: boolean;
  /** The session's clock minus the wall clock, which carries its timeline across launches. */
  clockSkewMs: number;
  savedAtWallMs: number;
}

/** A guest's lap that the host has not confirmed. It is sent again after a reload. */
export interface PendingLapRecord extends Required<
  Pick<ControlEvent, 'eventId' | 'runId' | 'sentAtHostMs'>
> {
  hostTag: string;
  totalMs: number;
  savedAtWallMs: number;
}
