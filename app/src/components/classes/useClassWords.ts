import { addDays, WEEK_FROM_MONDAY, weekdayOf, type Day, type Timetable } from '@takhti/domain';
import { intersection } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks';
import { useFormat } from '../../locales';

/** How days and hours read on every screen about classes. */
export function useClassWords() {
  const { t } = useTranslation(['classes', 'common']);
  const format = useFormat();
  const today = useToday();
  return useMemo(() => {
    const nearDays = {
      [addDays(today, -1)]: t('common:yesterday'),
      [today]: t('common:today'),
      [addDays(today, 1)]: t('common:tomorrow'),
    };
    return {
      day: (day: Day) => nearDays[day] ?? format.day(day, 'weekday'),
      /** For a row whose tile gives the date. */
      weekday: (day: Day) => (day === today ? t('common:today') : format.weekday(weekdayOf(day))),
      hours: ({ startTime, endTime }: Omit<Timetable, 'weekdays'>) => {
        const [start, end] = [format.time(startTime), format.time(endTime)];
        return `${start.slice(-2) === end.slice(-2) ? start.slice(0, -3) : start}–${end}`;
      },
      weekdays: ({ weekdays }: Timetable) =>
        weekdays.length === 7
          ? t('everyDay')
          : intersection(WEEK_FROM_MONDAY, weekdays).map(format.weekday).join(', '),
    };
  }, [t, format, today]);
}
