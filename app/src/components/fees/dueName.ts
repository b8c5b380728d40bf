import { formatMonth, type Due, type Language } from '@takhti/domain';
import { i18n } from '../../locales';

/** `Physics XI · Jan 2027`, on screens and on receipts. */
export const dueName = (
  { kind, label, month }: Pick<Due, 'kind' | 'label' | 'month'>,
  language: Language,
): string =>
  kind === 'opening'
    ? i18n.t('fees:openingBalance', { lng: language })
    : `${label} · ${formatMonth(month, language, 'short')}`;
