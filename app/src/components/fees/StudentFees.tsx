import { ledgerOf, type Book, type Id } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Group, Loading, Notice, SettingsRow, Stack } from '..';
import type { History } from '../../hooks';
import { useStack } from '../../navigation';
import { AccountSummary } from './AccountSummary';
import { LedgerRow } from './LedgerRow';
import { NoLedger } from './NoLedger';
import { OpenDues } from './OpenDues';

const ENTRIES_SHOWN = 4;

/** The head of a student's ledger, for Student Detail. */
export function StudentFees({
  studentId,
  book,
  status,
}: {
  studentId: Id;
  book: Book;
  status: History['status'];
}) {
  const { t } = useTranslation('fees');
  const stack = useStack();
  const whole = status === 'ready';
  const recent = whole ? ledgerOf(book, studentId).slice(-ENTRIES_SHOWN).reverse() : [];
  return (
    <Stack gap="lg">
      <AccountSummary studentId={studentId} book={book} whole={whole} />
      <OpenDues studentId={studentId} book={book} />
      {status === 'loading' && <Loading rows={1} />}
      {(status === 'offline' || status === 'error') && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('ledger.offline')} />
      )}
      {whole && !recent.length && <NoLedger />}
      {recent.length > 0 && (
        <Group title={t('ledger.recent')}>
          {recent.map((entry) => (
            <LedgerRow key={entry.id} entry={entry} book={book} plain />
          ))}
        </Group>
      )}
      <Group>
        <SettingsRow
          icon="book-outline"
          label={t('ledger.open')}
          hint={t('ledger.openHint')}
          onPress={() => stack.navigate('Ledger', { studentId })}
        />
        <SettingsRow
          icon="pricetags-outline"
          tone="success"
          label={t('plans.title')}
          hint={t('list.plansHint')}
          onPress={() => stack.navigate('FeePlans', { studentId })}
        />
      </Group>
    </Stack>
  );
}
