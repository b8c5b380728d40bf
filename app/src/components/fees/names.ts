import {
  formatMonth,
  formatMoney,
  memberName,
  NO_MONEY,
  type Money,
  type Month,
  type Book,
  type Due,
  type Id,
  type Language,
  type Payment,
} from '@takhti/domain';
import { uniq } from 'es-toolkit';
import { i18n } from '../../locales';

/** `Physics XI · Jan 2027`, on screens and on receipts. */
export const dueName = (
  { kind, label, month, through = month }: Pick<Due, 'kind' | 'label' | 'month'> & { through?: Month },
  language: Language,
): string =>
  kind === 'opening'
    ? i18n.t('fees:openingBalance', { lng: language })
    : `${label} · ${uniq([month, through])
        .map((end) => formatMonth(end, language, 'short'))
        .join(' – ')}`;

export const receiptName = ({ receiptNo, broughtForward }: Payment, language: Language): string =>
  receiptNo ??
  i18n.t(`fees:receipt.${broughtForward ? 'broughtForward' : 'pendingNumber'}`, { lng: language });

export const feeName = (monthlyFee: Money, language: Language): string =>
  monthlyFee === NO_MONEY
    ? i18n.t('fees:plans.free', { lng: language })
    : i18n.t('fees:plans.perMonth', { lng: language, amount: formatMoney(monthlyFee) });

/** Empty for what the server did by itself. */
export function doerName(book: Book, memberId: Id | null): string {
  const member = memberId && book.members.get(memberId);
  return member ? memberName(member) : '';
}
