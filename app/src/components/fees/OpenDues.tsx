import { openDuesOf, remainingOf, type Book, type Due, type Id } from '@takhti/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, IconButton, ListRow, Text } from '..';
import { useToday } from '../../hooks';
import { useFormat } from '../../locales';
import { CorrectionSheet } from './CorrectionSheet';
import { StatusPill, TimingPill } from './DuePills';
import { dueName } from './names';

export function OpenDues({ studentId, book }: { studentId: Id; book: Book }) {
  const { t } = useTranslation('fees');
  const { money, month, language } = useFormat();
  const today = useToday();
  const [adjusting, setAdjusting] = useState<Due>();
  const dues = openDuesOf(book, studentId);
  const detailOf = (due: Due) =>
    compact([
      due.kind !== 'opening' && month(due.month),
      due.status === 'partial' && t('due.paidOf', { paid: money(due.paid), amount: money(due.amount) }),
    ]).join('\n');
  return (
    <>
      {dues.length > 0 && (
        <Group title={t('ledger.toPay')} tone="danger">
          {dues.map((due) => (
            <ListRow
              key={due.id}
              plain
              title={due.label || t('openingBalance')}
              subtitle={detailOf(due)}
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
              {due.status === 'partial' && <StatusPill due={due} />}
              <TimingPill due={due} today={today} />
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
