/** Takes over a state that another device or tab wrote, without losing a lap. */
import type { StateMessage } from '../../../protocol/clientMessages';
import { getDeviceMs } from '../../timer/clock/deviceClock';
import type { Run } from '../../timer/run';
import { mergeById, mergeLaps } from '../../timer/runLaps';
import { addPendingLaps } from '../outbox';
import type { PendingControl, Session } from '../session';
import { isRecordNewer, type SessionRecord } from '../sessionRecord';
import type { SharedState } from '../sharedState';
import { decodeState } from '../stateCodec';

function findKnownRun({ state }: Session, runId: string): Run | undefined {
  return (
    [state?.run, state?.previousRun].find(run => run?.id === runId) ?? undefined
  );
}

/** The laps of `sourceRun` that `targetRun` lacks, as controls. A guest can offer only its own. */
function listMissingLaps(
  session: Session,
  sourceRun: Run,
  targetRun: Run,
): PendingControl[] {
  const targetIds = new Set(targetRun.laps.map(({ id }) => id));
  return sourceRun.laps
    .filter(({ id }) => !targetIds.has(id))
    .map(({ id, atMs, totalMs, authorId, byDeviceId, name, isStruck }) => ({
      isProvisional: false,
      holdReason:
        session.role === 'host' || authorId === session.participantId
          ? null
          : 'host-lost',
      control: {
        type: 'lap',
        eventId: id,
        runId: sourceRun.id,
        sentAtHostMs: atMs,
        baseVersion: 0,
        totalMs,
        byDeviceId,
        correction: { name, isStruck },
        author: sourceRun.authors.find(author => author.id === authorId) ?? {
          id: authorId,
          displayName: '',
        },
      },
    }));
}

/** Reuses the unchanged parts of `knownRun`, so that the screen does not compile its plan again. */
function shareStructure(run: Run, knownRun: Run): Run {
  const hasSameExtensions =
    JSON.stringify(run.extensions) === JSON.stringify(knownRun.extensions);
  const hasSameSetup =
    JSON.stringify(run.setup) === JSON.stringify(knownRun.setup);
  return hasSameExtensions && hasSameSetup
    ? { ...run, setup: knownRun.setup, extensions: knownRun.extensions }
    : run;
}

function adoptState(session: Session, state: SharedState): Session {
  const knownRun = findKnownRun(session, state.run.id);
  const isSameRun = session.state?.run.id === state.run.id;
  const previousRun =
    state.previousRun ??
    (isSameRun ? session.state?.previousRun : session.state?.run) ??
    null;
  if (!knownRun) {
    return { ...session, state: { ...state, previousRun } };
  }
  return addPendingLaps(
    {
      ...session,
      state: {
        ...state,
        previousRun,
        run: shareStructure(state.run, knownRun),
      },
    },
    listMissingLaps(session, knownRun, state.run),
  );
}

export function reduceStateMessage(
  session: Session,
  { state: encodedState, baseVersion }: StateMessage,
): Session {
  const state = decodeState(encodedState);
  // Versions are comparable only within one epoch. The relay admits one host at a time.
  const knownVersion =
    session.state?.hostEpoch === state.hostEpoch ? session.state.version : -1;
  if (
    session.role === 'host' ||
    state.code !== session.code ||
    state.version < knownVersion
  ) {
    return session;
  }
  if (baseVersion === undefined) {
    return adoptState({ ...session, isStateIncomplete: false }, state);
  }
  const knownRun = findKnownRun(session, state.run.id);
  const run = {
    ...state.run,
    laps: mergeLaps(knownRun?.laps ?? [], state.run.laps),
    authors: mergeById(knownRun?.authors ?? [], state.run.authors),
  };
  const isStateIncomplete =
    session.isStateIncomplete || knownVersion < baseVersion;
  return adoptState({ ...session, isStateIncomplete }, { ...state, run });
}

export function markReplaced(session: Session): Session {
  return { ...session, lifecycle: 'replaced' };
}

/** Reconciles the session with a record that another tab wrote or deleted. */
export function reduceForeignRecord(
  session: Session,
  record: SessionRecord | null,
  monotonicMs: number,
): Session {
  if (!record) {
    return {
      ...session,
      lifecycle: 'discarded',
      hostDeadlineMs: getDeviceMs(session.deviceClock, monotonicMs),
    };
  }
  const mergedSession = addPendingLaps(session, record.outbox);
  if (isRecordNewer(record, session)) {
    // A guest's other tab may itself have missed some laps.
    return adoptState(
      session.role === 'host'
        ? markReplaced(mergedSession)
        : { ...mergedSession, isStateIncomplete: true },
      record.state,
    );
  }
  const knownRun = findKnownRun(session, record.state.run.id);
  return knownRun
    ? addPendingLaps(
        mergedSession,
        listMissingLaps(session, record.state.run, knownRun),
      )
    : mergedSession;
}
