import { emptyMonthTotal, monthOf, subtractMoney } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Grid, SectionHeading, Stack, StatTile } from '../../../../components';
import { useBook, useToday } from '../../../../hooks';
import { useFormat } from '../../../../locales';
import { useStack } from '../../../../navigation';

export function MonthFees() {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const stack = useStack();
  const month = monthOf(useToday());
  const { expected, collected } = useBook().monthTotals.get(month) ?? emptyMonthTotal(month);
  const tiles = [
    { figure: 'expected', tone: 'info', amount: expected },
    { figure: 'collected', tone: 'success', amount: collected },
    { figure: 'pending', tone: 'danger', amount: subtractMoney(expected, collected) },
  ] as const;
  return (
    <Stack gap="sm">
      <SectionHeading title={t('home.fees', { month: format.month(month) })} tone="success" />
      <Grid columns={3} gap="sm" fill>
        {tiles.map(({ figure, tone, amount }) => (
          <StatTile
            key={figure}
            compact
            tone={tone}
            label={t(`home.${figure}`)}
            value={format.money(amount)}
            onPress={() => stack.navigate('FeeRows', { month, figure })}
          />
        ))}
      </Grid>
    </Stack>
  );
}
