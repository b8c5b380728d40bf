import {
  formatMonth,
  memberName,
  type Book,
  type Due,
  type Id,
  type Language,
  type Payment,
} from '@takhti/domain';
import { i18n } from '../../locales';

/** `Physics XI · Jan 2027`, on screens and on receipts. */
export const dueName = (
  { kind, label, month }: Pick<Due, 'kind' | 'label' | 'month'>,
  language: Language,
): string =>
  kind === 'opening'
    ? i18n.t('fees:openingBalance', { lng: language })
    : `${label} · ${formatMonth(month, language, 'short')}`;

export const receiptName = ({ receiptNo, broughtForward }: Payment, language: Language): string =>
  receiptNo ??
  i18n.t(`fees:receipt.${broughtForward ? 'broughtForward' : 'pendingNumber'}`, { lng: language });

/** Empty for what the server did by itself. */
export function doerName(book: Book, memberId: Id | null): string {
  const member = memberId && book.members.get(memberId);
  return member ? memberName(member) : '';
}
