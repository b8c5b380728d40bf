import {
  formatDay,
  formatMoney,
  formatMonth,
  formatTime,
  formatWeekday,
  clockTimeOf,
  dayOf,
} from '@takhti/domain';
import type { Day, DayStyle, Instant, Language, Month, MonthStyle } from '@takhti/domain';
import { memoize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

const formatFor = memoize((language: Language) => ({
  language,
  money: formatMoney,
  time: formatTime,
  /** full `7 Jan 2027`, short `7 Jan`, weekday `Thu, 7 Jan`, long `Thursday, 7 January`. */
  day: (day: Day, style?: DayStyle) => formatDay(day, language, style),
  /** full `January 2027`, short `Jan 2027`, name `Jan`. */
  month: (month: Month, style?: MonthStyle) => formatMonth(month, language, style),
  weekday: (weekday: number) => formatWeekday(weekday, language),
  /** `7 Jan, 5:30 PM` */
  instant: (instant: Instant) =>
    `${formatDay(dayOf(instant), language, 'short')}, ${formatTime(clockTimeOf(instant))}`,
}));

export const useFormat = () => formatFor(useTranslation().i18n.language as Language);
