import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatMoney, shareOf, splitMoney, sumMoney, toMoney } from './money';

it('adds paise exactly', () => expect(sumMoney(['0.10', '0.20', '0.10'])).toBe('0.40'));

it('rounds a half rupee up, and leaves a whole share untouched', () => {
  expect(shareOf('1225.00', 15, 30)).toBe('613.00');
  expect(shareOf('999.50', 30, 30)).toBe('999.50');
});

it('groups digits in lakhs and crores', () => {
  expect(['500.00', '104700.00', '12345678.50', '-1200.00'].map(formatMoney)).toEqual([
    '₹500',
    '₹1,04,700',
    '₹1,23,45,678.50',
    '−₹1,200',
  ]);
});

it('splits an amount without losing a paisa', () => {
  const property = fc.property(fc.nat(1e9), fc.integer({ min: 1, max: 24 }), (paise, parts) => {
    const amount = toMoney(`${paise}e-2`);
    expect(sumMoney(splitMoney(amount, parts))).toBe(amount);
  });
  fc.assert(property, { seed: 1 });
});
