import { openDuesOf, remainingOf, type Book, type Due, type Id } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, IconButton, ListRow, Text } from '..';
import { useToday } from '../../hooks';
import { useFormat } from '../../locales';
import { CorrectionSheet } from './CorrectionSheet';
import { DueStatus } from './DueStatus';
import { dueName } from './names';

export function OpenDues({ studentId, book }: { studentId: Id; book: Book }) {
  const { t } = useTranslation('fees');
  const { money, language } = useFormat();
  const today = useToday();
  const [adjusting, setAdjusting] = useState<Due>();
  const dues = openDuesOf(book, studentId);
  return (
    <>
      {dues.length > 0 && (
        <Group title={t('ledger.toPay')} tone="danger">
          {dues.map((due) => (
            <ListRow
              key={due.id}
              plain
              title={dueName(due, language)}
              subtitle={
                due.status === 'partial'
                  ? t('due.paidOf', { paid: money(due.paid), amount: money(due.amount) })
                  : undefined
              }
              trailing={<Text variant="subheading">{money(remainingOf(due))}</Text>}
              actions={
                <IconButton
                  variant="tinted"
                  icon="create-outline"
                  label={t('correction.openFor', { due: dueName(due, language) })}
                  onPress={() => setAdjusting(due)}
                />
              }
            >
              <DueStatus due={due} today={today} />
            </ListRow>
          ))}
        </Group>
      )}
      {adjusting && (
        <CorrectionSheet
          due={adjusting}
          subtitle={dueName(adjusting, language)}
          onClose={() => setAdjusting(undefined)}
        />
      )}
    </>
  );
}
