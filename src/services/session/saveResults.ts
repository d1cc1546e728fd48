import { listFinishedResults, mergeResults } from '../../session/result';
import type { Session } from '../../session/session';
import type { RecordStores } from '../storage/recordStores';

export function saveFinishedResults(
  records: RecordStores,
  session: Session,
  previous: Session,
): void {
  for (const result of listFinishedResults(session, previous)) {
    void records.results.updateRecord(result.id, storedResult =>
      mergeResults(storedResult, result),
    );
  }
}
