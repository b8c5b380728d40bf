import { PAYMENT_MODES, registerTotals, type Book, type Money, type Payment } from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, Row, Stack, Text } from '..';
import { useFormat } from '../../locales';
import { doerName } from './names';

export function RegisterTotals({ payments, book }: { payments: Payment[]; book: Book }) {
  const { t } = useTranslation('fees');
  const { money } = useFormat();
  const { total, count, voids, byMode, byCollector } = useMemo(() => registerTotals(payments), [payments]);
  const part = (key: string | null, label: string, amount?: Money) =>
    !!amount && (
      <Stack key={key} role="listitem" gap={0}>
        <Text variant="caption" color="onSolidSoft" numberOfLines={1}>
          {label}
        </Text>
        <Text weight="bold" color="onSolid">
          {money(amount)}
        </Text>
      </Stack>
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
          <Row role="list" gap="lg" wrap>
            {PAYMENT_MODES.map((mode) => part(mode, t(`modes.${mode}`), byMode.get(mode)))}
          </Row>
          <Row role="list" gap="lg" wrap>
            {[...byCollector].map(([id, amount]) =>
              part(id, t('receipt.takenBy', { name: doerName(book, id) }), amount),
            )}
          </Row>
        </>
      )}
    </Hero>
  );
}
