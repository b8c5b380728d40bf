import { PAYMENT_MODES, registerTotals, type Book, type Money, type Payment } from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero, Row, Stack, Text } from '..';
import { useFormat } from '../../locales';
import { makeStyles } from '../../theme';
import { doerName } from './names';

export function RegisterTotals({ payments, book }: { payments: Payment[]; book: Book }) {
  const { t } = useTranslation('fees');
  const { money } = useFormat();
  const styles = useStyles();
  const { total, count, voids, byMode, byCollector } = useMemo(() => registerTotals(payments), [payments]);
  const part = (key: string | null, label: string, amount?: Money) =>
    !!amount && (
      <Row key={key} gap={0} justify="space-between" wrap>
        <Text variant="caption" color="onSolidSoft">
          {label}
        </Text>
        <Text variant="label" color="onSolid">
          {money(amount)}
        </Text>
      </Row>
    );
  return (
    <Hero tone="success" role="group" aria-label={t('register.total')}>
      <Stack gap={0}>
        <Text variant="capital" color="onSolidSoft">
          {t('register.total')}
        </Text>
        <Text variant="figure" color="onSolid">
          {money(total)}
        </Text>
        <Text variant="caption" color="onSolidSoft">
          {t('register.count', { count }) + (voids ? ` · ${t('register.voids', { voids })}` : '')}
        </Text>
      </Stack>
      {count > 0 && (
        <>
          <View style={styles.rule} />
          <Stack gap="xs">
            {PAYMENT_MODES.map((mode) => part(mode, t(`modes.${mode}`), byMode.get(mode)))}
          </Stack>
          <View style={styles.rule} />
          {[...byCollector].map(([id, amount]) =>
            part(id, t('receipt.takenBy', { name: doerName(book, id) }), amount),
          )}
        </>
      )}
    </Hero>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rule: { height: 1, backgroundColor: colors.paper, opacity: 0.25 },
}));
