import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { problemOf } from '../problems';
import {
  bodyField,
  dayField,
  emailField,
  moneyField,
  monthField,
  numberField,
  optional,
  phoneField,
  positiveMoneyField,
  says,
  withRange,
} from './fields';

const result = (schema, value) => {
  const parsed = schema.safeParse(value);
  return parsed.success ? parsed.data : problemOf(parsed.error).code;
};

describe('phones', () => {
  it.each([
    '98765 43210',
    '098765-43210',
    '919876543210',
    '+91 98765 43210',
    '\u202a+91 98765 43210\u202c',
    '९८७६५४३२१०',
  ])('reads %s as one number', (typed) => expect(result(phoneField, typed)).toBe('+919876543210'));

  it('keeps a 91 that is part of the number', () =>
    expect(result(phoneField, '9198765432')).toBe('+919198765432'));

  it.each(['12345', '5876543210', '98765432101', '+1 9876543210', '+9198765432'])('refuses %s', (typed) =>
    expect(result(phoneField, typed)).toBe('phoneInvalid'),
  );
});

describe('amounts', () => {
  it.each([
    ['1,00,000', '100000.00'],
    [' 612.5 ', '612.50'],
    [2000, '2000.00'],
    ['0', 'amountNotPositive'],
    ['-5', 'amountNegative'],
    ['1.005', 'thirdDecimal'],
    ['12,50', 'amountInvalid'],
    ['1e3', 'amountInvalid'],
    ['', 'amountInvalid'],
    ['10000000.01', 'amountTooLarge'],
  ])('reads %j as %s', (typed, expected) => expect(result(positiveMoneyField, typed)).toBe(expected));
});

it('turns a blank or missing optional field into null', () => {
  const form = z.object({
    fee: optional(moneyField),
    email: optional(emailField),
    phone: optional(phoneField),
  });
  expect(result(form, { fee: ' ', phone: null })).toEqual({ fee: null, email: null, phone: null });
  expect(result(form, { email: 'a@example.com, b@example.com' })).toBe('emailInvalid');
});

it('refuses text that a database cannot hold, and keeps whole emoji', () => {
  expect(result(bodyField, 'a\0b')).toBe('brokenText');
  expect(result(bodyField, '📚'.slice(0, 1))).toBe('brokenText');
  expect(result(bodyField, 'Read\n📚 & #2')).toBe('Read\n📚 & #2');
});

it('refuses days, months and ranges that cannot be', () => {
  expect(result(dayField, '2026-02-31')).toBe('dayInvalid');
  expect(result(dayField, '0026-02-01')).toBe('dayInvalid');
  expect(result(monthField, '2026-13')).toBe('monthInvalid');
  expect(result(withRange({}), { from: '2026-02-02', to: '2026-02-01' })).toBe('rangeBackwards');
  expect(result(withRange({}), { from: '2020-01-01', to: '2026-02-01' })).toBe('rangeTooLong');
});

it('reads typed numbers, and never a blank as zero', () => {
  const hour = numberField(z.int(says('hourInvalid')).min(0).max(23));
  expect([result(hour, '७'), result(hour, ''), result(hour, '24'), result(hour, '1.5')]).toEqual([
    7,
    'hourInvalid',
    'hourInvalid',
    'hourInvalid',
  ]);
});
