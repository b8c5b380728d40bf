import type { MonthTotal } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '../../../components';
import { ChartCard } from '../../../components/charts/ChartCard';
import { roundCeiling } from '../../../components/charts/scale';
import { useFormat } from '../../../locales';

const FIGURES = [
  { figure: 'collected', tone: 'success' },
  { figure: 'expected', tone: 'info' },
] as const;

function shortRupees(rupees: number): string {
  const [unit, mark] =
    rupees >= 1e7 ? [1e7, 'Cr'] : rupees >= 1e5 ? [1e5, 'L'] : rupees >= 1e3 ? [1e3, 'K'] : [1, ''];
  return `₹${Number((rupees / unit).toFixed(1))}${mark}`;
}

export function CollectionChart({ months }: { months: MonthTotal[] }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const highest = Math.max(...months.map(({ expected }) => Number(expected)));
  if (!highest) {
    return (
      <Card>
        <EmptyState
          compact
          icon="bar-chart-outline"
          tone="success"
          title={t('analytics.noFees')}
          message={t('analytics.noFeesHint')}
        />
      </Card>
    );
  }
  return (
    <ChartCard
      kind="bars"
      title={t('analytics.collection')}
      subtitle={t('analytics.byMonthBilled')}
      slots={months.map(({ id }) => ({ name: format.month(id), tick: format.month(id, 'name') }))}
      series={FIGURES.map(({ figure, tone }) => ({
        name: t(`analytics.${figure}`),
        tone,
        values: months.map((month) => Number(month[figure])),
        texts: months.map((month) => format.money(month[figure])),
      }))}
      yRange={[0, roundCeiling(highest)]}
      yLabel={shortRupees}
    />
  );
}
