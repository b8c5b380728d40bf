import { Decimal } from 'decimal.js';

/** Rupees with exactly two decimals, such as `'1200.00'`. */
export type Money = string;

export const NO_MONEY: Money = '0.00';

export const toMoney = (rupees: Decimal.Value): Money => new Decimal(rupees).toFixed(2);
export const addMoney = (a: Money, b: Money): Money => Decimal.add(a, b).toFixed(2);
export const subtractMoney = (a: Money, b: Money): Money =>
  b === NO_MONEY ? a : Decimal.sub(a, b).toFixed(2);
export const compareMoney = (a: Money, b: Money): number => (a === b ? 0 : new Decimal(a).cmp(b));
export const exceeds = (a: Money, b: Money): boolean => compareMoney(a, b) > 0;
export const lesserMoney = (a: Money, b: Money): Money => (exceeds(a, b) ? b : a);

export function sumMoney(amounts: Iterable<Money>): Money {
  // Thousands of dues share a handful of amounts, so each amount is parsed once.
  const times = new Map<Money, number>();
  for (const amount of amounts) times.set(amount, (times.get(amount) ?? 0) + 1);
  let total = new Decimal(0);
  for (const [amount, count] of times) total = total.plus(Decimal.mul(amount, count));
  return total.toFixed(2);
}

/** `amount × part / whole` to the nearest rupee, halves up. */
export const shareOf = (amount: Money, part: number, whole: number): Money =>
  part === whole
    ? amount
    : Decimal.mul(amount, part).div(whole).toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toFixed(2);

/** Equal whole-rupee parts, with what is left over in the first. */
export function splitMoney(amount: Money, parts: number): Money[] {
  const each = Decimal.div(amount, parts).floor();
  const first = Decimal.sub(amount, each.times(parts - 1));
  return Array.from({ length: parts }, (_, index) => (index === 0 ? first : each).toFixed(2));
}

/** Indian grouping, with paise only where there are any: `₹1,04,700`, `₹612.50`. */
export function formatMoney(amount: Money): string {
  const [rupees = '', paise = '00'] = amount.replace('-', '').split('.');
  const grouped = rupees.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return `${amount.startsWith('-') ? '−' : ''}₹${grouped}${paise === '00' ? '' : `.${paise}`}`;
}
