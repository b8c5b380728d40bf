import type { ListedKeyValues } from '../../app/src/store';

export const NEVER = new Promise<never>(() => {});

/** A phone's storage and keychain, which outlive the app, and the ways in which they fail. */
export class Disk {
  readonly items = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  full = false;
  /** Says which keys cannot be read. The empty key stands for the list of keys. */
  unreadable = (_key: string) => false;
  /** Awaited before each operation. */
  delay = async () => {};
  /** The app is killed in place of the write after this many more. */
  writesLeft = Infinity;

  /** Storage as one run of the app sees it. Once that run is dead, nothing that it asks is done or answered. */
  open(run: { dead: boolean; die(): void }) {
    const operate = async (work, writes = false) => {
      await this.delay();
      if (writes && !run.dead && this.writesLeft-- <= 0) {
        this.writesLeft = Infinity;
        run.die();
      }
      return run.dead ? NEVER : work();
    };
    const read = (key, work) =>
      operate(() => {
        if (this.unreadable(key)) throw new Error('Failed to read storage file');
        return work();
      });
    const over = (items: Map<string, string>): ListedKeyValues => ({
      getAllKeys: () => read('', () => [...items.keys()]),
      getItem: (key) => read(key, () => items.get(key) ?? null),
      setItem: (key, value) =>
        operate(() => {
          if (this.full) throw new Error('database or disk is full');
          items.set(key, value);
        }, true),
      removeItem: (key) => operate(() => void items.delete(key), true),
    });
    return { storage: over(this.items), secrets: over(this.keychain) };
  }
}
