import {
  dayField,
  dayOf,
  DAY_MS,
  instantOf,
  moneyField,
  NO_MONEY,
  normalisePhone,
  refuse,
  toAsciiDigits,
  type Day,
  type Money,
  type Phone,
} from '../core';

/** Drops stray spaces and the wrappers with which spreadsheets keep digits as text. */
export const tidyCell = (cell: string): string =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])(.*)$/, '$1$2');

const NOTHING = /^([-–—]*|nil|none|null|n\.?\/?a\.?|नहीं)$/i;

/** Blank, or one of the ways of writing "nothing here". */
export const isNothing = (cell: string): boolean => NOTHING.test(cell);

/** Excel's plain CSV writes a question mark for each letter of an Indian script. */
export const readName = (cell: string): string => (cell.includes('??') ? refuse('lettersLost') : cell);

const SCIENTIFIC = /^(\d)(?:[.,](\d*))?e\+?(\d+)$/i;
const BETWEEN_NUMBERS = /[/,;&|]|\bor\b|\band\b|(?<=\d{10}) /i;

/** The first number in a cell, and whatever else it held. */
export function findPhone(cell: string): { phone: Phone; rest: string } | null {
  const text = toAsciiDigits(cell);
  const [, lead, decimals = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  const digits =
    lead && decimals.length === Number(exponent) ? lead + decimals : text.replace(/[.,]00?$/, '');
  const whole = normalisePhone(digits.replaceAll(',', ''));
  if (whole) return { phone: whole, rest: '' };

  const parts = text
    .split(BETWEEN_NUMBERS)
    .map((part) => part.trim())
    .filter(Boolean);
  // A label such as "(Papa)" may stand beside a number.
  const phones = parts.map((part) => normalisePhone(part.replace(/^[^\d+]+|\D+$/g, '')));
  const first = phones.findIndex(Boolean);
  const phone = phones[first];
  return phone ? { phone, rest: parts.filter((_, index) => index !== first).join(', ') } : null;
}

export const readPhone = (cell: string): { phone: Phone; rest: string } =>
  findPhone(cell) ??
  refuse(isNothing(cell) ? 'phoneMissing' : SCIENTIFIC.test(cell) ? 'phoneRounded' : 'phoneNotMobile');

const CURRENCY = /^(₹|rs\.?|inr|रु\.?|रू\.?) ?| ?(\/[-=]|₹|rs\.?|inr|rupees|रुपये|only)( only)?$/gi;

/** Only what can be read in exactly one way. */
export function readAmount(cell: string): Money {
  const bare = cell.replace(CURRENCY, '');
  return isNothing(bare) ? NO_MONEY : (moneyField.safeParse(bare).data ?? refuse('amountUnclear'));
}

/** Null is the batch's fee. A dash could mean that or free, so it is refused. */
export function readFee(cell: string): Money | null {
  if (!cell) return null;
  if (/^(free|nil|मुफ़्त|निःशुल्क)$/i.test(cell)) return NO_MONEY;
  return isNothing(cell)
    ? refuse('amountUnclear')
    : readAmount(cell.replace(/ ?(p\.?m\.?|(\/|per) ?month)$/i, ''));
}

export function readPaid(cell: string): Money | 'all' {
  if (/^(y|yes|paid|done|true|full|✓|✔|✅|हाँ|हां|जमा)\ufe0f?$/i.test(cell)) return 'all';
  return /^(n|no|unpaid|not paid|pending|due|false|x|✗|❌|बाक़ी|बाकी)$/i.test(cell)
    ? NO_MONEY
    : readAmount(cell);
}

const MONTH_NAMES = [
  /^(jan|जन)/,
  /^(feb|फ\u093c?र)/,
  /^(mar|मार्च)/,
  /^(apr|अप्र)/,
  /^(may|मई)/,
  /^(jun|जून)/,
  /^(jul|जुल)/,
  /^(aug|अग)/,
  /^(sep|सित)/,
  /^(oct|अक्)/,
  /^(nov|नव)/,
  /^(dec|दिस)/,
];
const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*,? /;
const TIME_OF_DAY = /[ t,]+\d\d?:\d\d.*$/;
const NUMERIC_DATE = /^(\d\d?)\W+(\d\d?)\W+(\d\d|\d{4})\b/;
const EXCEL_DAY_ZERO = instantOf('1899-12-30');

/** Dates are day-first in India, unless a column holds some that can only be month-first and none that cannot. */
export function isMonthFirst(cells: readonly string[]): boolean {
  const dates = cells.map((cell) => NUMERIC_DATE.exec(toAsciiDigits(cell))).filter((match) => match !== null);
  return dates.some(([, , second]) => Number(second) > 12) && dates.every(([, first]) => Number(first) <= 12);
}

function yearMonthDay(text: string, monthFirst: boolean): (string | undefined)[] {
  const parts =
    text
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
      .match(/\d+|[^\d\s.,/'’-]+/g) ?? [];
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return [];
  if (/^\d{4}$/.test(first)) return parts;
  return /\D/.test(first) || (monthFirst && /\d/.test(second))
    ? [third, first, second]
    : [third, second, first];
}

export function readDay(cell: string, monthFirst: boolean): Day {
  const text = toAsciiDigits(cell).toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  const [year = '', month = '', day = ''] = yearMonthDay(text, monthFirst);
  const monthNumber = /\d/.test(month)
    ? month
    : String(MONTH_NAMES.findIndex((name) => name.test(month)) + 1);
  const written = /^\d{5}(\.\d+)?$/.test(text)
    ? dayOf(EXCEL_DAY_ZERO + parseInt(text, 10) * DAY_MS)
    : `${year.length === 2 ? `20${year}` : year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayField.safeParse(written).data ?? refuse('noSuchDate');
}
