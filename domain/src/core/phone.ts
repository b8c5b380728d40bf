import { toAsciiDigits } from './digits';

/** `+91` and ten digits, the first of them 6 to 9. */
export type Phone = string;

// A number copied from a contact card comes wrapped in invisible direction marks.
const PUNCTUATION = /[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069-]/g;
const INDIAN_MOBILE = /^(?:\+910?|0091|091|91|0)?([6-9]\d{9})$/;

export function normalisePhone(typed: string): Phone | null {
  const digits = INDIAN_MOBILE.exec(toAsciiDigits(typed).replace(PUNCTUATION, ''))?.[1];
  return digits ? `+91${digits}` : null;
}

export const formatPhone = (phone: Phone): string => `${phone.slice(3, 8)} ${phone.slice(8)}`;
