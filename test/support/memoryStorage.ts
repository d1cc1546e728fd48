import type { KeyValueStorage } from '../../src/types/services';
import { Emitter } from '../../src/primitives/emitter';

/** One device's storage. Each `openTab` gives a view that hears the other views' writes. */
export class MemoryStorage {
  readonly items = new Map<string, string>();
  isFull = false;
  private readonly writes = new Emitter<{
    key: string;
    writer: KeyValueStorage;
  }>();

  openTab(): KeyValueStorage {
    const tab: KeyValueStorage = {
      getItem: async key => this.items.get(key) ?? null,
      getAllKeys: async () => [...this.items.keys()],
      setItem: async (key, value) => {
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
        this.writes.subscribe(
          ({ key, writer }) => writer !== tab && listener(key),
        ),
    };
    return tab;
  }
}
