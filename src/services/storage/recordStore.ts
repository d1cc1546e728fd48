import * as v from 'valibot';
import { parseJson } from '../../../protocol/parseJson';
import type { KeyValueStorage } from '../../types/services';
import type { Cancel } from '../../types/time';

const FORMAT_VERSION = 1;

export type StorageProblem =
  { kind: 'unreadable'; key: string } | { kind: 'failed' };

/**
 * Stores each record under its own key, so that two tabs cannot erase each other's.
 * No method rejects: failures go to `reportProblem`. An unreadable record is never overwritten.
 */
export class RecordStore<Data> {
  private readonly keyPrefix: string;
  private readonly envelopeSchema: v.GenericSchema<unknown, { data: Data }>;
  private readonly unreadableIds = new Set<string>();

  constructor(
    collectionName: string,
    dataSchema: v.GenericSchema<unknown, Data>,
    private readonly storage: KeyValueStorage,
    private readonly reportProblem: (problem: StorageProblem) => void,
  ) {
    this.keyPrefix = `sametick/${collectionName}/`;
    this.envelopeSchema = v.object({
      formatVersion: v.literal(FORMAT_VERSION),
      data: dataSchema,
    });
  }

  /** Null when the record is missing or unreadable. */
  async loadRecord(id: string): Promise<Data | null> {
    const key = this.keyPrefix + id;
    let text: string | null;
    try {
      text = await this.storage.getItem(key);
    } catch {
      this.unreadableIds.add(id);
      this.reportProblem({ kind: 'failed' });
      return null;
    }
    const envelope =
      text === null ? { data: null } : parseJson(this.envelopeSchema, text);
    if (!envelope) {
      this.unreadableIds.add(id);
      this.reportProblem({ kind: 'unreadable', key });
      return null;
    }
    this.unreadableIds.delete(id);
    return envelope.data;
  }

  async loadAllRecords(): Promise<Data[]> {
    const keys = await this.storage.getAllKeys().catch(() => {
      this.reportProblem({ kind: 'failed' });
      return [];
    });
    const ids = keys
      .filter(key => key.startsWith(this.keyPrefix))
      .map(key => key.slice(this.keyPrefix.length));
    const records = await Promise.all(ids.map(id => this.loadRecord(id)));
    return records.filter(record => record !== null);
  }

  async saveRecord(id: string, data: Data): Promise<void> {
    if (this.unreadableIds.has(id)) {
      this.reportProblem({ kind: 'failed' });
      return;
    }
    await this.storage
      .setItem(
        this.keyPrefix + id,
        JSON.stringify({ formatVersion: FORMAT_VERSION, data }),
      )
      .catch(() => this.reportProblem({ kind: 'failed' }));
  }

  async removeRecord(id: string): Promise<void> {
    await this.storage
      .removeItem(this.keyPrefix + id)
      .catch(() => this.reportProblem({ kind: 'failed' }));
  }

  onExternalChange(listener: (id: string) => void): Cancel {
    const unsubscribe = this.storage.onExternalChange?.(key => {
      if (key.startsWith(this.keyPrefix)) {
        listener(key.slice(this.keyPrefix.length));
      }
    });
    return () => unsubscribe?.();
  }
}
