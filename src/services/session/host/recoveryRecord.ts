import { generateSessionCode } from '../../../../protocol/sessionCode';
import { createRun, type SessionOptions } from '../../../timer/run';
import type { RecoveryRecord } from '../../../types/records';
import { generateHexId } from '../../../primitives/random';
import type { SessionContext } from '../sessionContext';

const HOST_KEY_BYTE_COUNT = 16;

export function createRecoveryRecord(
  { random, timeSource, profile }: SessionContext,
  options: SessionOptions,
): RecoveryRecord {
  const wallMs = timeSource.readWallMs();
  return {
    id: generateHexId(random),
    run: createRun(
      options,
      generateSessionCode(random.getBytes),
      profile.deviceId,
      wallMs,
    ),
    appliedEventIds: [],
    hostKey: generateHexId(random, HOST_KEY_BYTE_COUNT),
    isShared: false,
    clockSkewMs: 0,
    savedAtWallMs: wallMs,
  };
}

/** If the wall clock was set back while the app was closed, the session resumes at its last save. */
export function getResumeSkewMs(
  { clockSkewMs, savedAtWallMs }: RecoveryRecord,
  wallMs: number,
): number {
  return clockSkewMs + Math.max(0, savedAtWallMs - wallMs);
}
