import { useCallback } from 'react';
import type { LapCorrection } from '../../protocol/run';
import { RecordsContext, useRequiredContext } from '../context/appContexts';
import { correctResultLap, type Result } from '../session/result';
import { useStoredData } from './useStoredData';

export interface ResultPage {
  /** Newest first. */
  results: Result[];
  totalCount: number;
}

/** Reads only the newest `maxCount` results, however many there are. */
export function useRecentResults(maxCount: number): ResultPage | undefined {
  const { results } = useRequiredContext(RecordsContext);
  const loadPage = useCallback(async () => {
    const ids = (await results.listIds()).sort().reverse();
    return {
      results: await results.loadRecords(ids.slice(0, maxCount)),
      totalCount: ids.length,
    };
  }, [maxCount, results]);
  return useStoredData(results, loadPage);
}

export interface StoredResult {
  /** Undefined until loaded; null if there is none. */
  result: Result | null | undefined;
  renameResult(title: string): void;
  correctLap(lapId: string, correction: LapCorrection): void;
  deleteResult(): void;
}

export function useResult(id: string): StoredResult {
  const { results } = useRequiredContext(RecordsContext);
  return {
    result: useStoredData(
      results,
      useCallback(() => results.loadRecord(id), [id, results]),
    ),
    renameResult: localTitle =>
      results.updateRecord(id, result => result && { ...result, localTitle }),
    correctLap: (lapId, correction) =>
      results.updateRecord(
        id,
        result => result && correctResultLap(result, lapId, correction),
      ),
    deleteResult: () => results.removeRecord(id),
  };
}
