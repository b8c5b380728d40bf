import type { FeeFigure, Money, Month } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Grid, SmallStat, Stack, StatTile } from '..';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { FIGURE_TONES } from './looks';

export function MonthFigures({ month, figures }: { month: Month; figures: Record<FeeFigure, Money> }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const stack = useStack();
  const stat = (figure: FeeFigure) => ({
    label: t(`figures.${figure}`),
    value: format.money(figures[figure]),
    tone: FIGURE_TONES[figure],
    onPress: () => stack.navigate('FeeRows', { month, figure }),
  });
  return (
    <Stack gap="sm">
      <Grid columns={3} gap="sm" fill>
        <StatTile compact {...stat('expected')} />
        <StatTile compact {...stat('collected')} />
        <StatTile compact {...stat('pending')} />
      </Grid>
      <Grid gap="sm">
        <SmallStat {...stat('received')} />
        <SmallStat {...stat('older')} />
      </Grid>
    </Stack>
  );
}
