import type { LapCorrection } from '../../protocol/run';
import type { Run } from '../timer/run';
import { applyCorrection, sortLaps } from '../timer/runLaps';
import { HOLD_REASONS, type PendingControl } from './session';

export const DELIVERY_PROBLEMS = [...HOLD_REASONS, 'unconfirmed'] as const;
export type DeliveryProblem = (typeof DELIVERY_PROBLEMS)[number];

/** A lap as one device lists, keeps and exports it. */
export interface LapEntry extends LapCorrection {
  id: string;
  totalMs: number;
  authorId: string;
  authorName: string;
  /** Why the host does not have it. */
  problem?: DeliveryProblem;
}

/** The laps of `run`, with the outbox applied, and those that the host cannot take. In time order. */
export function listLapEntries(
  run: Pick<Run, 'id' | 'laps' | 'authors'>,
  outbox: readonly PendingControl[],
): LapEntry[] {
  const authorNames = new Map(
    run.authors.map(({ id, displayName }) => [id, displayName]),
  );
  const entries = new Map<string, LapEntry>();
  for (const { id, totalMs, authorId, name, isStruck } of run.laps) {
    entries.set(id, {
      id,
      totalMs,
      authorId,
      authorName: authorNames.get(authorId) ?? '',
      name,
      isStruck,
    });
  }

  for (const { control, holdReason } of outbox.filter(
    pending => pending.control.runId === run.id,
  )) {
    if (control.type === 'lap') {
      const { eventId: id, totalMs = 0, author, correction } = control;
      const entry = entries.get(id) ?? {
        id,
        totalMs,
        authorId: author.id,
        authorName: author.displayName,
        ...correction,
      };
      entries.set(id, { ...entry, problem: holdReason ?? 'unconfirmed' });
    } else if (control.type === 'correctLap' && holdReason) {
      const entry = entries.get(control.lapId);
      // A held correction shows only where no other device lists the lap any more.
      if (entry && (entry.problem || holdReason !== 'locked')) {
        entries.set(entry.id, applyCorrection(entry, control.correction));
      }
    }
  }
  return sortLaps([...entries.values()]);
}
