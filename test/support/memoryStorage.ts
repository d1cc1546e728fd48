import { Emitter } from '../../src/primitives/emitter';
import type { KeyValueStorage } from '../../src/types/services';

export interface StorageTab extends KeyValueStorage {
  /** A frozen or cached page misses the other tabs' writes. */
  isFrozen: boolean;
  /** A closed tab's writes go nowhere. */
  isClosed: boolean;
}

/** One device's storage. Each `openTab` gives a view that hears the other views' writes. */
export class MemoryStorage {
  readonly items = new Map<string, string>();
  readonly writes = new Emitter<{ key: string; writer: StorageTab }>();
  isFull = false;

  openTab(): StorageTab {
    const tab: StorageTab = {
      isFrozen: false,
      isClosed: false,
      getItem: async key => this.items.get(key) ?? null,
      getAllKeys: async () => [...this.items.keys()],
      setItem: async (key, value) => {
        if (tab.isClosed) {
          return;
        }
        if (this.isFull) {
          throw new Error('Storage quota exceeded');
        }
        this.items.set(key, value);
        this.writes.emit({ key, writer: tab });
      },
      removeItem: async key => {
        this.items.delete(key);
        this.writes.emit({ key, writer: tab });
      },
      onExternalChange: listener =>
        this.writes.subscribe(({ key, writer }) => {
          if (writer !== tab && !tab.isFrozen && !tab.isClosed) {
            listener(key);
          }
        }),
    };
    return tab;
  }
}

/** `envelopes` holds each key's value before serialisation. */
export function createStorage(
  envelopes: Record<string, unknown>,
): MemoryStorage {
  const storage = new MemoryStorage();
  for (const [key, envelope] of Object.entries(envelopes)) {
    storage.items.set(key, JSON.stringify(envelope));
  }
  return storage;
}
