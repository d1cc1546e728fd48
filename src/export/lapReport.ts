import type { LapTable, LapView } from '../session/lapTable';
import type { RunSummary } from '../session/result';

/** One view of a run, as it is exported. */
export interface LapReport {
  summary: RunSummary;
  view: LapView;
  table: LapTable;
}
