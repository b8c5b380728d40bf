import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { addDays, type ClockTime, type Day, type Month } from './time';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

const LOCALES = { en: enIN, hi };
const DAY_PATTERNS = { full: 'd MMM yyyy', short: 'd MMM', weekday: 'EEE, d MMM', long: 'EEEE, d MMMM' };
const MONTH_PATTERNS = { full: 'MMMM yyyy', short: 'MMM yyyy', name: 'MMM' };
const A_SUNDAY = '2023-01-01';

export type DayStyle = keyof typeof DAY_PATTERNS;
export type MonthStyle = keyof typeof MONTH_PATTERNS;

const write = (date: string, pattern: string, language: Language) =>
  format(parseISO(date), pattern, { locale: LOCALES[language] });

export const formatDay = (day: Day, language: Language, style: DayStyle = 'full'): string =>
  write(day, DAY_PATTERNS[style], language);

export const formatMonth = (month: Month, language: Language, style: MonthStyle = 'full'): string =>
  write(month, MONTH_PATTERNS[style], language);

export const formatWeekday = (weekday: number, language: Language): string =>
  write(addDays(A_SUNDAY, weekday), 'EEE', language);

/** AM and PM are what Hindi speakers write too. */
export const formatTime = (time: ClockTime): string => write(`${A_SUNDAY}T${time}`, 'h:mm a', 'en');
