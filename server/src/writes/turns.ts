import { Mutex } from 'async-mutex';

/** Runs work with the same key one at a time, in the order asked. */
export class Turns {
  private readonly mutexes = new Map<string, Mutex>();

  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const mutex = this.mutexes.get(key) ?? new Mutex();
    this.mutexes.set(key, mutex);
    try {
      return await mutex.runExclusive(work);
    } finally {
      if (!mutex.isLocked()) this.mutexes.delete(key);
    }
  }
}
