import type { FeeFigure, Money, Month } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Grid, Icon, Row, Stack, StatTile, Text } from '..';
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
      <Grid columns={3} wideColumns={1} gap="sm" fill>
        <StatTile compact {...stat('expected')} />
        <StatTile compact {...stat('collected')} />
        <StatTile compact {...stat('pending')} />
      </Grid>
      <Grid gap="sm">
        {[stat('received'), stat('older')].map(({ label, value, tone, onPress }) => (
          <Card key={label} onPress={onPress} style={styles.aside}>
            <Text variant="caption">{label}</Text>
            <Row>
              <Text variant="subheading" weight="heavy" color={tone} grow>
                {value}
              </Text>
              <Icon name="chevron-forward" size={16} />
            </Row>
          </Card>
        ))}
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({
  aside: { flex: 1, gap: 0, paddingVertical: 10, paddingHorizontal: 12, borderRadius: 18 },
});
