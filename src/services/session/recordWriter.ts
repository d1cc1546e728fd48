import type { Session } from '../../session/session';
import {
  createSessionRecord,
  isRecordNewer,
  type SessionRecord,
} from '../../session/sessionRecord';
import type { Cancel } from '../../types/time';
import {
  isLapOfSession,
  migratePendingLaps,
} from '../storage/formats/sessionVersion1';
import type { EffectContext, SessionEffect } from './sessionEffect';

const MAX_SKEW_ERROR_MS = 2;
const STORED_FIELDS = [
  'state',
  'outbox',
  'shareStatus',
  'keepsGoing',
  'lifecycle',
] as const;

/** Keeps the session's record current. It never overwrites a newer record or revives a deleted one. */
export class RecordWriter implements SessionEffect {
  private readonly subscriptions: Cancel[];
  /** What this tab last read or wrote. */
  private knownRecord: SessionRecord | null = null;
  private hasChanges = true;

  constructor(private readonly context: EffectContext) {
    const { records, services, getSession, dispatch } = context;
    this.subscriptions = [
      records.sessions.onExternalChange(
        id => id === getSession().id && this.syncRecord(),
      ),
      // A frozen or cached page hears nothing of the other tabs, or of its own sleep.
      services.visibility.onChange(() => {
        dispatch({ type: 'tick' });
        void this.syncRecord();
      }),
    ];
    void this.syncRecord();
  }

  handleChange(session: Session, previous: Session): void {
    const skewErrorMs =
      (this.createRecord()?.clockSkewMs ?? 0) -
      (this.knownRecord?.clockSkewMs ?? 0);
    if (
      STORED_FIELDS.some(field => session[field] !== previous[field]) ||
      Math.abs(skewErrorMs) > MAX_SKEW_ERROR_MS
    ) {
      this.hasChanges = true;
      void this.syncRecord();
    }
    if (previous.lifecycle === 'joining' && session.lifecycle === 'open') {
      void this.adoptVersion1Laps();
    }
  }

  /** Reports what another tab did to the record, then writes this tab's changes. Resolves to whether they are stored. */
  syncRecord(): Promise<boolean> {
    const { records, getSession } = this.context;
    return records.sessions.updateRecord(getSession().id, this.reconcileRecord);
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  private readonly reconcileRecord = (
    storedRecord: SessionRecord | null,
  ): SessionRecord | null => {
    const isForeign = storedRecord !== this.knownRecord;
    if (isForeign) {
      this.context.dispatch({ type: 'foreignRecord', record: storedRecord });
    }
    if (isForeign && !storedRecord) {
      return null;
    }
    this.knownRecord = this.selectRecord(storedRecord, isForeign);
    this.hasChanges = false;
    return this.knownRecord;
  };

  private selectRecord(
    storedRecord: SessionRecord | null,
    isForeign: boolean,
  ): SessionRecord | null {
    const session = this.context.getSession();
    const { lifecycle, state, role } = session;
    if (
      lifecycle === 'joining' ||
      lifecycle === 'replaced' ||
      (storedRecord && isForeign && isRecordNewer(storedRecord, session))
    ) {
      return storedRecord;
    }
    if (lifecycle === 'discarded' || state?.isEnded) {
      return null;
    }
    // A host also overwrites a predecessor's record, which is how that tab learns that it was replaced.
    return this.hasChanges || (isForeign && role === 'host')
      ? this.createRecord()
      : storedRecord;
  }

  private createRecord(): SessionRecord | null {
    const { getSession, services } = this.context;
    return createSessionRecord(
      getSession(),
      services.timeSource.readMonotonicMs(),
    );
  }

  private async adoptVersion1Laps(): Promise<void> {
    const { records, getSession, dispatch } = this.context;
    const laps = (await records.pendingLaps.loadAllRecords()).filter(lap =>
      isLapOfSession(lap, getSession()),
    );
    if (laps.length === 0) {
      return;
    }
    dispatch({
      type: 'storedLaps',
      laps: migratePendingLaps(laps, getSession()),
    });
    if (await this.syncRecord()) {
      await Promise.all(
        laps.map(({ eventId }) => records.pendingLaps.removeRecord(eventId)),
      );
    }
  }
}
