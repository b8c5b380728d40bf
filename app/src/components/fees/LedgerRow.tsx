import { dayOf, raisesBalance, type Book, type LedgerEntry } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { IconSquare, ListRow, Stack, Text, type IconName } from '..';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import type { Tone } from '../../theme';
import { doerName, dueName, receiptName } from './names';

const LOOKS: Record<LedgerEntry['kind'], { icon: IconName; tone: Tone }> = {
  billed: { icon: 'calendar-outline', tone: 'info' },
  payment: { icon: 'checkmark-done', tone: 'success' },
  void: { icon: 'ban-outline', tone: 'danger' },
  concession: { icon: 'pricetag-outline', tone: 'violet' },
  waiver: { icon: 'gift-outline', tone: 'violet' },
  skip: { icon: 'play-skip-forward-outline', tone: 'violet' },
  move: { icon: 'swap-horizontal', tone: 'violet' },
  leaving: { icon: 'exit-outline', tone: 'violet' },
};

export function LedgerRow({ entry, book, plain }: { entry: LedgerEntry; book: Book; plain?: boolean }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const stack = useStack();
  const raises = raisesBalance(entry);

  function subject() {
    if ('payment' in entry) {
      const { id: paymentId, studentId, mode, broughtForward } = entry.payment;
      return {
        subtitle:
          receiptName(entry.payment, format.language) + (broughtForward ? '' : ` · ${t(`modes.${mode}`)}`),
        onPress: () => stack.navigate('Receipt', { studentId, paymentId }),
      };
    }
    const { due } = entry;
    if (entry.kind !== 'billed') return { subtitle: dueName(due, format.language) };
    if (due.kind === 'opening') return { title: t('openingBalance') };
    return { title: due.label, subtitle: t('ledger.billedFor', { month: format.month(due.month, 'short') }) };
  }

  const day = entry.kind === 'payment' ? entry.payment.date : dayOf(entry.at);
  return (
    <ListRow
      plain={plain}
      title={t(`ledger.kinds.${entry.kind}`)}
      {...subject()}
      leading={<IconSquare {...LOOKS[entry.kind]} size={36} />}
      trailing={
        <>
          <Text
            variant="subheading"
            color={raises ? 'heading' : 'success'}
          >{`${raises ? '+' : '−'}${format.money(entry.amount)}`}</Text>
          <Text variant="small" weight="regular">
            {t('ledger.balance', { amount: format.money(entry.balance) })}
          </Text>
        </>
      }
    >
      <Stack gap={2} grow>
        {!!entry.reason && (
          <Text variant="caption" color="body">
            {entry.reason}
          </Text>
        )}
        <Text
          variant="small"
          weight="regular"
        >{`${format.day(day)} · ${doerName(book, entry.by) || t('ledger.automatic')}`}</Text>
      </Stack>
    </ListRow>
  );
}
