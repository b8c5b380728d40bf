import { sumMoney, type FeeEffect } from '@takhti/domain';
import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow, DetailRow, Divider, Stack, Text } from '..';
import { useFormat } from '../../locales';
import type { Billing } from './useBilling';

/** What saving will bill or waive, month by month. */
export function DuesPreview({ effect }: { effect: FeeEffect | undefined }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  if (!effect?.lines.length) return null;
  const months = Object.entries(groupBy(effect.lines, ({ due }) => due.month));
  return (
    <Card tone="success" role="group" aria-label={t('billing.title')}>
      <Text variant="capital" color="success">
        {t('billing.title')}
      </Text>
      <Stack gap="xs">
        {months.map(([month, lines]) => (
          <DetailRow
            key={month}
            label={format.month(month)}
            value={format.money(sumMoney(lines.map(({ change }) => change)))}
          />
        ))}
      </Stack>
      {months.length > 1 && (
        <>
          <Divider />
          <DetailRow label={t('billing.total')} value={format.money(effect.total)} />
        </>
      )}
    </Card>
  );
}

export function BillingChoice({ billing }: { billing: Billing }) {
  const { t } = useTranslation('people');
  const { options, choice, choose, effect } = billing;
  return (
    <>
      {options.length > 0 && (
        <Card tone="warning">
          <Stack gap={2}>
            <Text variant="subheading">{t('billing.question')}</Text>
            <Text variant="caption">{t('billing.why')}</Text>
          </Stack>
          <Stack gap={0} role="radiogroup" aria-label={t('billing.question')}>
            {options.map(({ value, label }) => (
              <CheckRow
                key={value}
                radio
                flush
                label={label}
                value={value === choice}
                onChange={() => choose(value)}
              />
            ))}
          </Stack>
        </Card>
      )}
      <DuesPreview effect={effect} />
    </>
  );
}
