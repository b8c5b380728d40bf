import { exceeds, LIMITS, NO_MONEY, remainingOfAll, shareOf, type Due, type Money } from '@takhti/domain';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Chips } from '..';
import { useFormat } from '../../locales';

interface AmountShortcutsProps {
  dues: Due[];
  usual: Money;
  value: Money | undefined;
  onChange(amount: Money): void;
}

export function AmountShortcuts({ dues, usual, ...choice }: AmountShortcutsProps) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const shortcuts = [
    ['everything', remainingOfAll(dues)],
    ['dueNow', usual],
    ['oldest', remainingOfAll(dues.slice(0, 1))],
    ['half', shareOf(usual, 1, 2)],
  ] as const;
  const options = uniqBy(shortcuts, ([, amount]) => amount)
    .filter(([, amount]) => amount !== NO_MONEY && !exceeds(amount, LIMITS.payment))
    .map(([name, value]) => ({ value, label: t(`payment.${name}`, { amount: format.money(value) }) }));
  return options.length > 0 && <Chips label={t('payment.shortcuts')} options={options} {...choice} />;
}
