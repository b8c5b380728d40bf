import { forgottenClasses, recentFrom, type ForgottenClass } from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, useToast } from '..';
import { useBook, useSaveOrTell, useToday } from '../../hooks';
import { dotted, useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { DayTile } from './Tiles';
import { useClassWords } from './useClassWords';

export const forgottenKey = ({ ref }: ForgottenClass) => ref.sessionId ?? `${ref.batchId}/${ref.date}`;

export function useForgottenClasses() {
  const book = useBook();
  const today = useToday();
  return useMemo(() => forgottenClasses(book, recentFrom(today), today), [book, today]);
}

export function ForgottenRow({
  forgotten: { batch, ref, startTime },
  plain,
}: {
  forgotten: ForgottenClass;
  plain?: boolean;
}) {
  const { t } = useTranslation(['classes', 'common']);
  const format = useFormat();
  const words = useClassWords();
  const stack = useStack();
  const save = useSaveOrTell();
  const toast = useToast();
  const names = { batch: batch.name, date: format.day(ref.date, 'weekday') };

  async function dismiss() {
    if (!(await save('class.cancel', ref)).ok) return;
    toast.info(t('forgotten.dismissed', names), {
      action: { label: t('common:undo'), onPress: () => save('class.restore', ref) },
    });
  }

  return (
    <ListRow
      plain={plain}
      title={batch.name}
      subtitle={dotted(words.weekday(ref.date), format.time(startTime))}
      leading={<DayTile day={ref.date} tone="warning" />}
      onPress={() => stack.navigate('AttendanceSheet', ref)}
      actions={
        <Button
          label={t('forgotten.callOff')}
          aria-label={t('forgotten.callOffOf', names)}
          variant="secondary"
          small
          onPress={dismiss}
        />
      }
    />
  );
}
