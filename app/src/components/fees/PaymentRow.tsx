import type { Book, Payment } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { IconSquare, ListRow, Pill, Text } from '..';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { MODE_ICONS } from './looks';
import { doerName, receiptName } from './names';

export function PaymentRow({ payment, book }: { payment: Payment; book: Book }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const stack = useStack();
  const { id, studentId, mode, voided } = payment;
  return (
    <ListRow
      title={payment.heading.student}
      subtitle={`${receiptName(payment, format.language)}\n${t(`modes.${mode}`)} · ${doerName(book, payment.createdBy)}`}
      leading={<IconSquare icon={MODE_ICONS[mode]} tone={voided ? 'neutral' : 'success'} />}
      muted={!!voided}
      trailing={
        <>
          <Text variant="subheading" color={voided ? 'muted' : 'success'} struck={!!voided}>
            {format.money(payment.amount)}
          </Text>
          {voided && <Pill tone="danger" label={t('receipt.void')} />}
          <Text variant="caption">{format.day(payment.date, 'short')}</Text>
        </>
      }
      onPress={() => stack.navigate('Receipt', { studentId, paymentId: id })}
    />
  );
}
