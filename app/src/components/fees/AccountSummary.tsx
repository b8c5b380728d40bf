import { accountTotals, NO_MONEY, outstandingOf, type Book, type Id } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Card, Pill, ProgressBar, Row, Stack, Text } from '..';
import { useFormat } from '../../locales';

interface AccountSummaryProps {
  studentId: Id;
  book: Book;
  /** Whether the book holds the whole history. The balance is right without it. */
  whole: boolean;
}

export function AccountSummary({ studentId, book, whole }: AccountSummaryProps) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const outstanding = outstandingOf(book, studentId);
  const { billed, paid } = accountTotals(book, studentId);
  const tone = outstanding === NO_MONEY ? 'success' : 'danger';
  return (
    <Card stripe={tone} stripeSide="top">
      <Row>
        <Stack
          gap={0}
          grow
          accessible
          role="group"
          aria-label={`${t('outstanding')} ${format.money(outstanding)}`}
        >
          <Text variant="capital">{t('outstanding')}</Text>
          <Text variant="figure" color={tone}>
            {format.money(outstanding)}
          </Text>
        </Stack>
        {tone === 'success' && <Pill tone={tone} icon="checkmark-circle" label={t('nothingDue')} />}
      </Row>
      {whole && billed !== NO_MONEY && (
        <Stack gap="sm">
          <ProgressBar tone="success" label={t('ledger.paidShare')} value={Number(paid) / Number(billed)} />
          <Text variant="caption">
            {t('due.paidOf', { paid: format.money(paid), amount: format.money(billed) })}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
