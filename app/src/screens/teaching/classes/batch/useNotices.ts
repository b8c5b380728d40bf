import { formatDay, formatTime, type Batch, type Day, type Id, type Session } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../../components';
import { useBook, useInstitute } from '../../../../hooks';
import { useStack } from '../../../../navigation';

interface ReadyNotice {
  title: string;
  body: string;
  batchIds: string;
}

type ClassTime = Pick<Session, 'date' | 'startTime' | 'endTime'>;

/** Notices about a batch's calendar. Parents read them, so they are in the institute's language. */
export function useNotices(batch: Batch) {
  const { t, i18n } = useTranslation('classes');
  const { language } = useInstitute();
  const { batches } = useBook();
  const dialog = useDialog();
  const stack = useStack();
  const write = i18n.getFixedT(language, 'classes', 'notice');
  const named = (day: Day) => formatDay(day, language, 'long');
  const compose = (notice: ReadyNotice) => stack.navigate('Compose', { type: 'notice', ...notice });

  return {
    compose,
    /** Says what was done, shows the notice, and resolves to whether the user wants to send it. */
    offer: (done: string, { body }: ReadyNotice) =>
      dialog.confirm({
        title: done,
        message: body,
        tone: 'success',
        confirmLabel: t('notice.tell'),
        cancelLabel: t('notice.notNow'),
      }),
    cancelled: ({ date, startTime }: ClassTime): ReadyNotice => ({
      title: write('cancelledTitle'),
      body: write('cancelledBody', { batch: batch.name, date: named(date), time: formatTime(startTime) }),
      batchIds: batch.id,
    }),
    extra: ({ date, startTime, endTime }: ClassTime): ReadyNotice => ({
      title: write('extraTitle'),
      body: write('extraBody', {
        batch: batch.name,
        date: named(date),
        start: formatTime(startTime),
        end: formatTime(endTime),
      }),
      batchIds: batch.id,
    }),
    holiday({
      batchId,
      from,
      to,
      reason,
    }: {
      batchId: Id | null;
      from: Day;
      to: Day;
      reason: string;
    }): ReadyNotice {
      const classes = batchId ? write('batchClasses', { batch: batch.name }) : write('allClasses');
      const running = [...batches.values()].filter(({ archived }) => !archived);
      return {
        title: reason ? `${write('holidayTitle')}: ${reason}` : write('holidayTitle'),
        body: write(from === to ? 'holidayDay' : 'holidayRange', {
          classes,
          from: named(from),
          to: named(to),
        }),
        batchIds: batchId ?? running.map(({ id }) => id).join(),
      };
    },
  };
}
