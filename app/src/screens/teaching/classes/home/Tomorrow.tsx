import { addDays, classesOn } from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, ListRow, SectionHeading, Stack } from '../../../../components';
import { TimeTile } from '../../../../components/classes/Tiles';
import { useBook, useToday } from '../../../../hooks';
import { useStack } from '../../../../navigation';

const SHOWN = 4;

export function Tomorrow() {
  const { t } = useTranslation();
  const book = useBook();
  const today = useToday();
  const stack = useStack();
  const classes = useMemo(
    () => classesOn(book, addDays(today, 1)).filter(({ session }) => !session.cancelledBy),
    [book, today],
  );
  if (!classes.length) return null;
  return (
    <Stack gap="sm">
      <SectionHeading title={t('tomorrow')} tone="neutral" count={classes.length} />
      <Group>
        {classes.slice(0, SHOWN).map(({ batch, session }) => (
          <ListRow
            key={session.id}
            plain
            title={batch.name}
            subtitle={batch.subject}
            leading={<TimeTile time={session.startTime} tone="neutral" />}
            onPress={() => stack.navigate('BatchDetail', { batchId: batch.id })}
          />
        ))}
      </Group>
    </Stack>
  );
}
