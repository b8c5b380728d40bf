import { z } from 'zod';
import type { ProblemCode } from '../problems';
import { toAsciiDigits } from './digits';
import { LIMITS } from './limits';
import { exceeds, NO_MONEY, toMoney } from './money';
import { normalisePhone } from './phone';
import { countDays, type Day } from './time';

// Every field accepts what a form types and also its own output, which the server parses again.

/** A zod message is always a problem code. */
export const says = (code: ProblemCode, field?: string) => ({
  error: code,
  ...(field && { path: [field] }),
});

/** Blank or missing becomes null. */
export const optional = <Output, Input>(schema: z.ZodType<Output, Input>) =>
  z
    .custom<Input | null>()
    .default(null)
    .transform((value): unknown => (typeof value === 'string' && !value.trim() ? null : value))
    .pipe(z.nullable<z.ZodType<Output>>(schema));

// PostgreSQL can store neither NUL nor half an emoji.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const textField = (length: number, tooLong: ProblemCode) =>
  z
    .string(says('required'))
    .trim()
    .max(length, says(tooLong))
    .refine((text) => !UNSTORABLE.test(text), says('brokenText'));

export const nameField = textField(LIMITS.nameLength, 'nameTooLong');
export const lineField = textField(LIMITS.lineLength, 'lineTooLong');
export const bodyField = textField(LIMITS.bodyLength, 'bodyTooLong');
export const filled = (text: z.ZodString) => text.min(1, says('required'));

export const idField = z.uuid(says('required')).toLowerCase();
export const idsField = (most: number) =>
  z
    .array(idField)
    .max(most, says('tooMany'))
    .overwrite((ids) => [...new Set(ids)]);

export const dayField = z.iso
  .date({ ...says('dayInvalid'), abort: true })
  .startsWith('20', { ...says('dayInvalid'), abort: true });
export const monthField = z.string(says('monthInvalid')).regex(/^20\d\d-(0[1-9]|1[0-2])$/);
export const timeField = z.string(says('timeInvalid')).regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Adds `from` and `to`, both inclusive, to an object's fields. */
export const withRange = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z
    .object(shape)
    .extend({ from: dayField, to: dayField })
    .superRefine((value, context) => {
      const { from, to } = value as { from: Day; to: Day };
      const fault = to < from ? 'rangeBackwards' : countDays(from, to) > LIMITS.rangeDays && 'rangeTooLong';
      if (fault) context.addIssue({ code: 'custom', message: fault satisfies ProblemCode, path: ['to'] });
    });

/** A number, or the digits that a form holds. */
export const numberField = (schema: z.ZodNumber) =>
  z
    .union([z.number(), z.string()], says('required'))
    .transform((value) => {
      const digits = toAsciiDigits(String(value)).trim();
      return /^-?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
    })
    .pipe(schema);

export const phoneField = filled(nameField)
  .transform(normalisePhone)
  .pipe(z.string(says('phoneInvalid')));

export const emailField = filled(lineField)
  .toLowerCase()
  .pipe(z.email(says('emailInvalid')));

// Commas count only where they group digits, so that "12,50" is never read as 1,250.
const AMOUNT = /^-?(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?$/;

export const moneyField = z
  .union([z.string(), z.number()], says('amountInvalid'))
  .transform((value) => toAsciiDigits(String(value)).trim())
  .pipe(
    z
      .string()
      .max(LIMITS.nameLength, { ...says('amountTooLarge'), abort: true })
      .regex(AMOUNT, { ...says('amountInvalid'), abort: true })
      .regex(/^[^-]/, says('amountNegative'))
      .refine((typed) => !/\.\d{3}/.test(typed), says('thirdDecimal')),
  )
  .transform((typed) => toMoney(typed.replaceAll(',', '')))
  .pipe(z.string().refine((amount) => !exceeds(amount, LIMITS.amount), says('amountTooLarge')));

export const positiveMoneyField = moneyField.pipe(
  z.string().refine((amount) => amount !== NO_MONEY, says('amountNotPositive')),
);
