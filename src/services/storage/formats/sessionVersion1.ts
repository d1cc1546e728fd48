/** Version 1 stored a host's session, and each of a guest's undelivered laps as a record of its own. */
import * as v from 'valibot';
import {
  codeSchema,
  counterSchema,
  displayNameSchema,
  identifierSchema,
  timestampSchema,
} from '../../../../protocol/fieldSchemas';
import {
  HOST_PARTICIPANT_ID,
  timingSchema,
  type RunEvent,
} from '../../../../protocol/run';
import {
  hasRequiredConfig,
  sessionOptionsEntries,
} from '../../../../protocol/timerSetup';
import {
  getOwnAuthor,
  type PendingControl,
  type Session,
} from '../../../session/session';
import type { SessionRecord } from '../../../session/sessionRecord';
import { createSharedState } from '../../../session/sharedState';
import { isCountUpMode } from '../../../timer/modes';
import {
  createHistory,
  createRun,
  replaceEvents,
  type Run,
} from '../../../timer/run';

const recordSchema = v.object({
  id: identifierSchema,
  run: v.object({
    state: v.object({
      ...sessionOptionsEntries,
      ...timingSchema.entries,
      code: codeSchema,
      hostId: identifierSchema,
      version: counterSchema,
      epoch: counterSchema,
      runId: counterSchema,
      laps: v.array(
        v.object({
          index: counterSchema,
          totalMs: counterSchema,
          byDeviceId: identifierSchema,
        }),
      ),
      lapAuthors: v.array(
        v.object({
          deviceId: identifierSchema,
          displayName: displayNameSchema,
        }),
      ),
    }),
    segments: v.array(
      v.object({
        startHostMs: timestampSchema,
        endHostMs: timestampSchema,
        startElapsedMs: counterSchema,
      }),
    ),
  }),
  hostKey: identifierSchema,
  isShared: v.boolean(),
  clockSkewMs: timestampSchema,
  savedAtWallMs: timestampSchema,
});
type RecordVersion1 = v.InferOutput<typeof recordSchema>;

/** The host and its guests must arrive at the same id separately. */
function migrateRunId(code: string, runNumber: number): string {
  return `${code}-${runNumber}`;
}

function migrateRun({ state, segments }: RecordVersion1['run']): Run {
  const run = {
    ...createRun(migrateRunId(state.code, state.runId), state, 0),
    history: createHistory(state),
  };
  if (!isCountUpMode(state.mode) || state.status === 'idle') {
    return run;
  }
  const openSegment = {
    startHostMs: state.anchorMs,
    endHostMs: Infinity,
    startElapsedMs: state.accumulatedMs,
  };
  const allSegments =
    state.status === 'running' ? [...segments, openSegment] : segments;
  const { startHostMs: anchorMs, startElapsedMs: accumulatedMs } =
    allSegments[0] ?? openSegment;
  const events = allSegments
    .flatMap(({ startHostMs, endHostMs }): RunEvent[] => [
      { type: 'start', atMs: startHostMs },
      { type: 'pause', atMs: endHostMs },
    ])
    .filter(({ atMs }) => atMs < Infinity);
  const getAuthorId = (deviceId: string): string =>
    deviceId === state.hostId ? HOST_PARTICIPANT_ID : deviceId;

  return {
    ...replaceEvents(
      {
        ...run,
        history: createHistory({ status: 'paused', anchorMs, accumulatedMs }),
      },
      events,
    ),
    authors: state.lapAuthors.map(({ deviceId, displayName }) => ({
      id: getAuthorId(deviceId),
      displayName,
    })),
    laps: state.laps.map(({ index, totalMs, byDeviceId }) => {
      const segment =
        allSegments
          .filter(({ startElapsedMs }) => startElapsedMs <= totalMs)
          .pop() ?? openSegment;
      return {
        id: `lap-${String(index).padStart(3, '0')}`,
        atMs: segment.startHostMs + totalMs - segment.startElapsedMs,
        totalMs,
        authorId: getAuthorId(byDeviceId),
        byDeviceId,
      };
    }),
  };
}

function migrateRecord(record: RecordVersion1): SessionRecord {
  const { state } = record.run;
  return {
    id: record.id,
    role: 'host',
    participantId: HOST_PARTICIPANT_ID,
    roomKey: record.hostKey,
    shareStatus: record.isShared ? 'shared' : 'private',
    outbox: [],
    keepsGoing: false,
    state: {
      ...createSharedState(
        state,
        migrateRun(record.run),
        state.code,
        state.hostId,
      ),
      version: state.version,
      hostEpoch: state.epoch,
    },
    clockSkewMs: record.clockSkewMs,
    savedAtWallMs: record.savedAtWallMs,
  };
}

export const sessionVersion1Schema = v.pipe(
  recordSchema,
  v.check(({ run }) => hasRequiredConfig(run.state)),
  v.transform(migrateRecord),
);

export const pendingLapVersion1Schema = v.object({
  eventId: identifierSchema,
  runId: counterSchema,
  sentAtHostMs: timestampSchema,
  hostTag: identifierSchema,
  totalMs: counterSchema,
});
export type PendingLapVersion1 = v.InferOutput<typeof pendingLapVersion1Schema>;

/** Such a lap names its room only by the host's tag, so it can be matched only after joining. */
export function isLapOfSession(
  { hostTag, runId }: PendingLapVersion1,
  { roomKey, code, state }: Session,
): boolean {
  return hostTag === roomKey && migrateRunId(code, runId) === state?.run.id;
}

/** Omits a lap that the host stored, under another id, before it could confirm it. */
export function migratePendingLaps(
  laps: readonly PendingLapVersion1[],
  session: Session,
): PendingControl[] {
  const { deviceId, code, state } = session;
  return laps
    .filter(
      ({ sentAtHostMs }) =>
        !state?.run.laps.some(
          lap => lap.atMs === sentAtHostMs && lap.byDeviceId === deviceId,
        ),
    )
    .map(({ eventId, runId, sentAtHostMs, totalMs }) => ({
      isProvisional: false,
      holdReason: null,
      control: {
        type: 'lap',
        eventId,
        runId: migrateRunId(code, runId),
        sentAtHostMs,
        totalMs,
        baseVersion: 0,
        byDeviceId: deviceId,
        author: getOwnAuthor(session),
      },
    }));
}
