import type { ImportTotals } from '@takhti/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Text } from '../../../components';
import { useFormat } from '../../../locales';

interface TotalsCardProps {
  totals: ImportTotals;
  /** Adds what is billed and paid for this month. */
  withMonth?: boolean;
  children?: ReactNode;
}

export function TotalsCard({ totals, withMonth, children }: TotalsCardProps) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const counts = (['students', 'families', 'batches'] as const).map((what) =>
    t(`totals.${what}`, { count: totals[what] }),
  );
  const sums = (['monthlyFees', 'oldDues', 'monthDue', 'paid'] as const).slice(0, withMonth ? undefined : 2);
  return (
    <Card stripe="primary" stripeSide="top">
      <Text variant="subheading">{counts.join(' · ')}</Text>
      {sums.map((sum) => (
        <DetailRow key={sum} label={t(`totals.${sum}`)} value={format.money(totals[sum])} />
      ))}
      {children}
    </Card>
  );
}
