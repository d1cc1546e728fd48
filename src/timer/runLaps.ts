/** Changes to a run's laps. A lap is replaced or struck out, but never removed. */
import { fitsNameBudget } from '../../protocol/fieldSchemas';
import type { Author, LapCorrection, RunLap } from '../../protocol/run';
import { getElapsedAt, replaceEvents, type Run } from './run';

export function findLap(run: Run, lapId: string): RunLap | undefined {
  return run.laps.find(({ id }) => id === lapId);
}

/** The union by id. An item of `changes` replaces its namesake in place. */
export function mergeById<Item extends { id: string }>(
  items: Item[],
  changes: readonly Item[],
): Item[] {
  return changes.length === 0
    ? items
    : [
        ...new Map(
          [...items, ...changes].map(item => [item.id, item]),
        ).values(),
      ];
}

type OrderedLap = Pick<RunLap, 'id' | 'totalMs'>;

/** Ties are ordered by id, so that every device lists them alike. */
export function sortLaps<Lap extends OrderedLap>(laps: readonly Lap[]): Lap[] {
  return [...laps].sort(
    (first, second) =>
      first.totalMs - second.totalMs || (first.id < second.id ? -1 : 1),
  );
}

export function mergeLaps<Lap extends OrderedLap>(
  laps: Lap[],
  changes: readonly Lap[],
): Lap[] {
  return changes.length === 0 ? laps : sortLaps(mergeById(laps, changes));
}

export function putLap(run: Run, lap: RunLap): Run {
  return { ...run, laps: mergeLaps(run.laps, [lap]) };
}

export function hasRoomForNames({ laps, authors }: Run): boolean {
  return fitsNameBudget([
    ...laps.map(lap => lap.name),
    ...authors.map(author => author.displayName),
  ]);
}

/** Returns `run` itself if it already has this name, or has no room for it. */
export function putAuthor(run: Run, author: Author): Run {
  if (
    run.authors.some(
      ({ id, displayName }) =>
        id === author.id && displayName === author.displayName,
    )
  ) {
    return run;
  }
  const namedRun = { ...run, authors: mergeById(run.authors, [author]) };
  return hasRoomForNames(namedRun) ? namedRun : run;
}

/** Ignores the `participants` who have tapped no lap. */
export function renameAuthors(run: Run, participants: readonly Author[]): Run {
  const authorIds = new Set(run.authors.map(({ id }) => id));
  return participants
    .filter(({ id }) => authorIds.has(id))
    .reduce(putAuthor, run);
}

export function applyCorrection<Lap extends LapCorrection>(
  lap: Lap,
  correction: LapCorrection = {},
): Lap {
  return {
    ...lap,
    name: correction.name ?? lap.name,
    isStruck: correction.isStruck ?? lap.isStruck,
  };
}

/** Moves every event and lap to its corrected host time. `correctHostMs` must preserve order. */
export function retimeRun(
  run: Run,
  correctHostMs: (hostMs: number) => number,
): Run {
  const correctStamp = (hostMs: number): number =>
    Math.round(correctHostMs(hostMs));
  const retimedRun = replaceEvents(
    run,
    run.history.events.map(event => ({
      ...event,
      atMs: correctStamp(event.atMs),
    })),
  );
  const retimedLaps = run.laps.flatMap(lap => {
    const atMs = correctStamp(lap.atMs);
    return atMs === lap.atMs
      ? []
      : { ...lap, atMs, totalMs: getElapsedAt(retimedRun, atMs) };
  });
  return { ...retimedRun, laps: mergeLaps(run.laps, retimedLaps) };
}
