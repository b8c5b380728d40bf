import { sortBy } from 'es-toolkit';
import { NO_MONEY, subtractMoney, sumMoney, type Changes, type Money } from '../core';
import { expectedOf } from './dues';
import type { Due } from './rows';

export interface FeeEffect {
  /** Each due whose amount changes, as it would stand. A fall is negative. `credit` is what a move gives it. */
  lines: { due: Due; change: Money; credit: Money | undefined }[];
  students: number;
  total: Money;
}

/** What a command's changes would do to what is owed, to show before it is saved. */
export function feeEffectOf({ dues = [] }: Changes): FeeEffect {
  const lines = dues.flatMap(({ before, after }) => {
    if (!after) return [];
    const change = subtractMoney(expectedOf(after), before ? expectedOf(before) : NO_MONEY);
    const credit = after.reductions.find(
      (it) => it.kind === 'move' && !before?.reductions.some(({ at }) => at === it.at),
    )?.amount;
    return before && change === NO_MONEY ? [] : { due: after, change, credit };
  });
  return {
    lines: sortBy(lines, [({ due }) => due.dueDate]),
    students: new Set(lines.map(({ due }) => due.studentId)).size,
    total: sumMoney(lines.map(({ change }) => change)),
  };
}
