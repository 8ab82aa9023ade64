import type { ZodType } from 'zod';
import type { Cancel, Clock } from '../phone/clock';
import { asideKey, isAside } from './keys';
import type { KeyValueStore } from './KeyValueStore';
import { envelopeSchema, FORMAT_VERSION } from './schemas';

const RETRY_MS = 3_000;

export type StorageTrouble =
  /** A damaged record was set aside, and the rest loaded. */
  | 'damaged'
  /** A record comes from a newer version of the app, and was left as it is. */
  | 'newer'
  /** Storage could not be read at all. Nothing in it is overwritten. */
  | 'unreadable'
  /** A save failed and is being tried again. This clears by itself. */
  | 'unsaved';

/** Makes the text to store, or is null to delete the key. A drag's overtaken values are never serialised. */
type Change = (() => string) | null;

function decode<T>(stored: string, schema: ZodType<T>): { record: T } | { trouble: 'damaged' | 'newer' } {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(stored));
    return version > FORMAT_VERSION ? { trouble: 'newer' } : { record: schema.parse(data) };
  } catch {
    return { trouble: 'damaged' };
  }
}

/** Versioned records, one to a key. One save is in flight at a time, and the newest value wins. */
export class Archive {
  private readonly unsaved = new Map<string, Change>();
  /** Keys whose contents could not be understood, and must therefore stay as they are. */
  private readonly locked = new Set<string>();
  private saving: Promise<void> | null = null;
  private cancelRetry: Cancel | null = null;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly clock: Clock,
    private readonly onTrouble: (trouble: StorageTrouble, present: boolean) => void,
  ) {}

  /** Every sound record whose key starts with the prefix. */
  async load<T>(prefix: string, schema: ZodType<T>): Promise<T[]> {
    const records: T[] = [];
    for (const [key, stored] of await this.read(prefix)) {
      const result = decode(stored, schema);
      if ('record' in result) {
        records.push(result.record);
        continue;
      }
      this.onTrouble(result.trouble, true);
      if (result.trouble === 'newer') {
        this.locked.add(key);
      } else {
        this.change(asideKey(key, this.clock.now()), () => stored);
        this.remove(key);
      }
    }
    return records;
  }

  put(key: string, data: unknown): void {
    this.change(key, () => JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  remove(key: string): void {
    this.change(key, null);
  }

  /** Deletes everything under the prefix, locked and damaged records too: the user has asked for it. */
  async erase(prefix: string): Promise<void> {
    try {
      for (const key of await this.keysUnder(prefix)) {
        this.locked.delete(key);
        this.remove(key);
      }
    } catch {
      this.onTrouble('unreadable', true);
    }
    await this.saving;
  }

  /** Makes a last attempt at whatever is unsaved, and stops retrying. */
  async close(): Promise<void> {
    await this.save();
    this.cancelRetry?.();
  }

  private async read(prefix: string): Promise<[string, string][]> {
    await this.saving;
    try {
      const keys = (await this.keysUnder(prefix)).filter((key) => !isAside(key));
      const pairs = keys.length > 0 ? await this.storage.multiGet(keys) : [];
      return pairs.flatMap(([key, stored]): [string, string][] => {
        const newest = this.unsaved.has(key) ? this.unsaved.get(key)?.() : stored;
        return typeof newest === 'string' ? [[key, newest]] : [];
      });
    } catch {
      // Other keys end in a random id, so only a prefix that is a whole key could be written again.
      this.locked.add(prefix);
      this.onTrouble('unreadable', true);
      return [];
    }
  }

  private async keysUnder(prefix: string): Promise<string[]> {
    const keys = new Set([...this.unsaved.keys(), ...(await this.storage.getAllKeys())]);
    return [...keys].filter((key) => key.startsWith(prefix));
  }

  private change(key: string, change: Change): void {
    if (this.locked.has(key)) return;
    this.unsaved.set(key, change);
    void this.save();
  }

  private save(): Promise<void> {
    // Starting a tick later gathers all of one action's changes into one write.
    this.saving ??= Promise.resolve().then(() => this.saveAll());
    return this.saving;
  }

  private async saveAll(): Promise<void> {
    this.cancelRetry?.();
    try {
      while (this.unsaved.size > 0) await this.saveBatch([...this.unsaved]);
    } catch {
      this.cancelRetry = this.clock.after(RETRY_MS, () => void this.save());
    }
    this.saving = null;
    this.onTrouble('unsaved', this.unsaved.size > 0);
  }

  private async saveBatch(batch: readonly (readonly [string, Change])[]): Promise<void> {
    const written = batch.flatMap(([key, change]): [string, string][] => (change ? [[key, change()]] : []));
    const removed = batch.flatMap(([key, change]) => (change ? [] : [key]));
    // In this order, a damaged record is deleted only once its copy is safe.
    if (written.length > 0) await this.storage.multiSet(written);
    if (removed.length > 0) await this.storage.multiRemove(removed);
    for (const [key, change] of batch) if (this.unsaved.get(key) === change) this.unsaved.delete(key);
  }
}
