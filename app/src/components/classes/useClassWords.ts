import { addDays, type Day, type Timetable } from '@takhti/domain';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks';
import { useFormat } from '../../locales';

export const dotted = (...parts: (string | false | null | undefined)[]) => compact(parts).join(' · ');

const sundayLast = (a: number, b: number) => (a || 7) - (b || 7);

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
      hours: ({ startTime, endTime }: Omit<Timetable, 'weekdays'>) => {
        const [start, end] = [format.time(startTime), format.time(endTime)];
        return `${start.slice(-2) === end.slice(-2) ? start.slice(0, -3) : start}–${end}`;
      },
      weekdays: ({ weekdays }: Timetable) =>
        weekdays.length === 7 ? t('everyDay') : [...weekdays].sort(sundayLast).map(format.weekday).join(', '),
    };
  }, [t, format, today]);
}
