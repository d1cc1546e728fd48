import { useEffect, useState } from 'react';
import { RecordsContext, useRequiredContext } from '../context/appContexts';

export interface SetupDraft {
  /** What was stored when the form opened. Empty if nothing was. */
  storedText: string;
  /** Null deletes the draft. */
  storeText(text: string | null): void;
}

/** Keeps the unfinished form `formId` across a reload. Null until it has been read. */
export function useSetupDraft(formId: string): SetupDraft | null {
  const { drafts } = useRequiredContext(RecordsContext);
  const [draft, setDraft] = useState<SetupDraft | null>(null);
  useEffect(() => {
    void drafts.loadRecord(formId).then(storedText =>
      setDraft({
        storedText: storedText ?? '',
        storeText: text => drafts.updateRecord(formId, () => text),
      }),
    );
  }, [drafts, formId]);
  return draft;
}
