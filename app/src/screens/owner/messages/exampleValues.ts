import {
  addDays,
  formatDay,
  formatMoney,
  formatMonth,
  formatReceiptNo,
  monthOf,
  receiptYearOf,
  type Day,
  type Institute,
  type PlaceholderValues,
  type TemplateId,
} from '@takhti/domain';
import { i18n } from '../../../locales';

/** Made-up details for a template's preview, in the language that the institute writes in. */
export function exampleValues(
  id: TemplateId,
  { name, language, upiId }: Institute,
  today: Day,
): Required<PlaceholderValues> {
  const t = i18n.getFixedT(language, 'messages');
  const style = id === 'reminder' || id === 'receipt' || id === 'result' ? 'full' : 'long';
  const post = id === 'homework' ? id : 'notice';
  const amount = formatMoney('1500.00');
  return {
    institute: name,
    student: t('example.student'),
    batch: t('example.batch'),
    date: formatDay(today, language, style),
    due: formatDay(addDays(today, 3), language, style),
    mark: t('example.mark'),
    amount,
    details: `• ${t('example.batch')}, ${formatMonth(monthOf(today), language)}: ${amount}`,
    balance: formatMoney('500.00'),
    upi: upiId ?? '',
    mode: 'UPI',
    receipt: formatReceiptNo(receiptYearOf(today), 42),
    title: id === 'result' ? t('example.test') : t(`compose.titleExample.${post}`),
    body: t(`compose.bodyExample.${post}`),
    marks: '18/20 (90%)',
  };
}
