import * as v from 'valibot';
import { parseJson } from '../../../protocol/parseJson';
import { Emitter } from '../../primitives/emitter';
import { RestartableTimer } from '../../primitives/restartableTimer';
import type { Services } from '../../types/services';
import type { Cancel } from '../../types/time';

const RETRY_INTERVAL_MS = 2000;

/** One schema per format version, from version 1 on. Each outputs the current format. */
export type FormatSchemas<Data> = v.GenericSchema<unknown, Data>[];

/** Gets the stored record and returns the new one. Null means no record. */
type RecordUpdate<Data> = (storedData: Data | null) => Data | null;

interface CacheEntry<Data> {
  /** What storage held when it was last read or written. */
  text: string | null;
  /** The content of `text`, with `unsavedUpdates` applied. */
  data: Data | null;
  unsavedUpdates: RecordUpdate<Data>[];
  isUnreadable: boolean;
}

function isUnsaved<Data>(entry: CacheEntry<Data>): boolean {
  return entry.unsavedUpdates.length > 0;
}

function keepRecord<Data>(data: Data): Data {
  return data;
}

/**
 * Stores each record under its own key, and reads it again before every write. No method rejects:
 * a failed write stays in memory and is retried. An unreadable record is never overwritten.
 */
export class RecordStore<Data> {
  /** Emits the id of each record that this tab changes. */
  readonly changes = new Emitter<string>();
  /** Emits when `hasUnsavedRecords` or `unreadableIds` may have changed. */
  readonly healthChanges = new Emitter();
  private readonly keyPrefix: string;
  private readonly envelopeSchema: v.GenericSchema<unknown, { data: Data }>;
  private readonly cache = new Map<string, CacheEntry<Data>>();
  /** The latest operation on each record. The next one waits for it. */
  private readonly operations = new Map<string, Promise<unknown>>();
  private readonly retryTimer: RestartableTimer;

  constructor(
    collectionName: string,
    private readonly formatSchemas: FormatSchemas<Data>,
    private readonly services: Pick<Services, 'storage' | 'scheduler'>,
  ) {
    this.keyPrefix = `sametick/${collectionName}/`;
    this.envelopeSchema = v.variant(
      'formatVersion',
      formatSchemas.map((data, index) =>
        v.object({ formatVersion: v.literal(index + 1), data }),
      ),
    );
    this.retryTimer = new RestartableTimer(services.scheduler, () => {
      for (const id of this.listCachedIds(isUnsaved)) {
        void this.updateRecord(id, keepRecord);
      }
    });
  }

  get hasUnsavedRecords(): boolean {
    return this.listCachedIds(isUnsaved).length > 0;
  }

  get unreadableIds(): string[] {
    return this.listCachedIds(entry => entry.isUnreadable);
  }

  /** Null when the record is missing or unreadable. An unchanged record is the same object each time. */
  loadRecord(id: string): Promise<Data | null> {
    return this.enqueueOperation(
      id,
      async () => (await this.readEntry(id)).data,
    );
  }

  async listIds(): Promise<string[]> {
    await Promise.all(this.operations.values());
    const keys = await this.services.storage.getAllKeys().catch(() => []);
    const storedIds = keys
      .filter(key => key.startsWith(this.keyPrefix))
      .map(key => key.slice(this.keyPrefix.length));
    return [...new Set([...storedIds, ...this.listCachedIds(isUnsaved)])];
  }

  async loadRecords(ids: readonly string[]): Promise<Data[]> {
    const records = await Promise.all(ids.map(id => this.loadRecord(id)));
    return records.filter(record => record !== null);
  }

  async loadAllRecords(): Promise<Data[]> {
    return this.loadRecords(await this.listIds());
  }

  /** Resolves to whether the result is stored. Until it is, `update` runs again on whatever another tab writes. */
  updateRecord(id: string, update: RecordUpdate<Data>): Promise<boolean> {
    return this.enqueueOperation(id, async () => {
      const { hasReadFailed, ...entry } = await this.readEntry(id);
      const data = update(entry.data);
      if (data === entry.data && !isUnsaved(entry)) {
        return true;
      }
      if (
        !hasReadFailed &&
        !entry.isUnreadable &&
        (await this.writeEntry(id, data))
      ) {
        return true;
      }
      this.setEntry(id, {
        ...entry,
        data,
        unsavedUpdates: [...new Set([...entry.unsavedUpdates, update])],
      });
      this.retryTimer.start(RETRY_INTERVAL_MS);
      this.changes.emit(id);
      return false;
    });
  }

  saveRecord(id: string, data: Data): Promise<boolean> {
    return this.updateRecord(id, () => data);
  }

  removeRecord(id: string): Promise<boolean> {
    return this.updateRecord(id, () => null);
  }

  async removeUnreadableRecords(): Promise<void> {
    await Promise.all(
      this.unreadableIds.map(id =>
        this.enqueueOperation(id, () =>
          this.writeEntry(id, this.cache.get(id)?.data ?? null),
        ),
      ),
    );
  }

  onExternalChange(listener: (id: string) => void): Cancel {
    const unsubscribe = this.services.storage.onExternalChange?.(key => {
      if (key.startsWith(this.keyPrefix)) {
        listener(key.slice(this.keyPrefix.length));
      }
    });
    return () => unsubscribe?.();
  }

  private enqueueOperation<Value>(
    id: string,
    operation: () => Promise<Value>,
  ): Promise<Value> {
    const result = (this.operations.get(id) ?? Promise.resolve()).then(
      operation,
      operation,
    );
    this.operations.set(id, result);
    return result;
  }

  private async readEntry(
    id: string,
  ): Promise<CacheEntry<Data> & { hasReadFailed?: true }> {
    const cachedEntry = this.cache.get(id) ?? {
      text: null,
      data: null,
      unsavedUpdates: [],
      isUnreadable: false,
    };
    const text = await this.services.storage
      .getItem(this.keyPrefix + id)
      .catch(() => undefined);
    if (text === undefined) {
      return { ...cachedEntry, hasReadFailed: true };
    }
    if (text === cachedEntry.text) {
      return cachedEntry;
    }
    const data =
      text === null
        ? null
        : (parseJson(this.envelopeSchema, text)?.data ?? null);
    const { unsavedUpdates } = cachedEntry;
    return this.setEntry(id, {
      text,
      data: unsavedUpdates.reduce(
        (result: Data | null, update) => update(result),
        data,
      ),
      unsavedUpdates,
      isUnreadable: text !== null && data === null,
    });
  }

  private async writeEntry(id: string, data: Data | null): Promise<boolean> {
    const { storage } = this.services;
    const key = this.keyPrefix + id;
    const text =
      data === null
        ? null
        : JSON.stringify({ formatVersion: this.formatSchemas.length, data });
    try {
      await (text === null
        ? storage.removeItem(key)
        : storage.setItem(key, text));
    } catch {
      return false;
    }
    this.setEntry(id, { text, data, unsavedUpdates: [], isUnreadable: false });
    this.changes.emit(id);
    return true;
  }

  private setEntry(id: string, entry: CacheEntry<Data>): CacheEntry<Data> {
    const affectsHealth = [entry, this.cache.get(id)].some(
      item => item && (isUnsaved(item) || item.isUnreadable),
    );
    this.cache.set(id, entry);
    if (affectsHealth) {
      this.healthChanges.emit();
    }
    return entry;
  }

  private listCachedIds(
    predicate: (entry: CacheEntry<Data>) => boolean,
  ): string[] {
    return [...this.cache]
      .filter(([, entry]) => predicate(entry))
      .map(([id]) => id);
  }
}
