import { nextClassOf, studentsIn, type Batch } from '@takhti/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Pill, Text, useLayout } from '../../../../components';
import { useClassWords } from '../../../../components/classes/useClassWords';
import { useBook, useToday } from '../../../../hooks';
import { dotted, useFormat } from '../../../../locales';
import { useStack } from '../../../../navigation';

export const BatchRow = memo(function BatchRow({ batch }: { batch: Batch }) {
  const { t } = useTranslation(['classes', 'common']);
  const format = useFormat();
  const words = useClassWords();
  const book = useBook();
  const today = useToday();
  const stack = useStack();
  const { wide } = useLayout();
  const next = nextClassOf(book, batch, today);
  const size = batch.archived
    ? t('common:archived')
    : t('students', { count: studentsIn(book, batch.id, today).length });
  return (
    <ListRow
      title={batch.name}
      subtitle={dotted(batch.subject, size)}
      leading={
        <Avatar name={batch.subject || batch.name} size={52} tone={batch.archived ? 'neutral' : undefined} />
      }
      trailing={
        wide && (
          <>
            <Text variant="label">{words.weekdays(batch)}</Text>
            <Text variant="caption">{words.hours(batch)}</Text>
          </>
        )
      }
      muted={batch.archived}
      onPress={() => stack.navigate('BatchDetail', { batchId: batch.id })}
    >
      {next && (
        <Pill
          icon="time-outline"
          tone={next.date === today ? 'primary' : 'neutral'}
          label={t('batches.next', { day: words.day(next.date), time: format.time(next.startTime) })}
        />
      )}
    </ListRow>
  );
});
