import { createSelector } from '@reduxjs/toolkit';
import { listLapEntries } from '../session/lapEntries';
import {
  createSnapshot,
  getJoinStatus,
  type JoinStatus,
} from '../session/snapshot';
import { compilePlan } from '../timer/plan';
import type { Run } from '../timer/run';
import type { RootState } from './rootState';

const selectRun = ({ session }: RootState): Run | undefined =>
  session?.predictedState?.run;

const selectPlan = createSelector(
  [
    (root: RootState) => selectRun(root)?.setup,
    (root: RootState) => selectRun(root)?.extensions,
  ],
  (setup, extensions) => setup && compilePlan(setup, extensions),
);

const selectLaps = createSelector(
  [selectRun, ({ session }: RootState) => session?.outbox],
  (run, outbox = []) => (run ? listLapEntries(run, outbox) : []),
);

/** Null when there is no session, and while a guest is joining. */
export const selectSnapshot = createSelector(
  [({ session }: RootState) => session, selectPlan, selectLaps],
  (session, plan, laps) =>
    session?.predictedState && plan && session.lifecycle !== 'joining'
      ? createSnapshot(session, session.predictedState, { plan, laps })
      : null,
);

export function selectJoinStatus({ session }: RootState): JoinStatus | null {
  return session?.lifecycle === 'joining' ? getJoinStatus(session) : null;
}
