import { sum } from 'es-toolkit';
import { hash } from 'node:crypto';

/** The same seed gives the same throws. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string | number) {}

  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number {
    return hash('sha256', `${this.seed}/${this.throws++}`, 'buffer').readUInt32BE() % limit;
  }

  percent(chance: number): boolean {
    return this.below(100) < chance;
  }

  /** Undefined when there is nothing to pick. */
  pick<Item>(items: Iterable<Item>): Item {
    const list = [...items];
    return list[this.below(list.length || 1)];
  }

  /** A key, as often as its number says. */
  weighted<Key extends string>(weights: Record<Key, number>): Key {
    let left = this.below(sum(Object.values(weights)));
    return Object.keys(weights).find((key) => (left -= weights[key]) < 0) as Key;
  }
}
