import { addMonths, type Money, type Month } from '@takhti/domain';
import { range } from 'es-toolkit';

/** An amount as a person would type it. */
export const asTyped = (amount: Money): string => amount.replace(/\.00$/, '');

/** From `first` months after this one to `last` months after it. */
export const monthsAround = (month: Month, first: number, last: number): Month[] =>
  range(first, last + 1).map((offset) => addMonths(month, offset));
