import { amountInWords, NO_MONEY, type Book, type Payment } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Hero, Icon, Notice, Stack, Text } from '..';
import { useFormat } from '../../locales';
import { Allocations } from './Allocations';
import { doerName, receiptName } from './names';

export function ReceiptSlip({ payment, book }: { payment: Payment; book: Book }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const { voided, broughtForward, receiptNo, amount, balanceAfter } = payment;
  const settled = balanceAfter === NO_MONEY;
  return (
    <>
      <Hero tone={voided ? 'neutral' : 'success'}>
        <Stack align="center" gap={2}>
          <Icon name={voided ? 'ban' : 'checkmark-circle'} size={40} color="onSolid" />
          <Text variant="figure" color="onSolid" struck={!!voided}>
            {format.money(amount)}
          </Text>
          <Text variant="caption" color="onSolidSoft" align="center">
            {amountInWords(amount, format.language)}
          </Text>
        </Stack>
        <Stack align="center" gap={2}>
          <Text variant="subheading" color="onSolid" aria-live="polite" selectable>
            {receiptName(payment, format.language)}
          </Text>
          {!receiptNo && (
            <Text variant="caption" color="onSolidSoft" align="center">
              {t(broughtForward ? 'receipt.broughtForwardHint' : 'receipt.pendingHint')}
            </Text>
          )}
        </Stack>
      </Hero>
      {voided && (
        <Notice
          tone="danger"
          icon="ban"
          title={t('receipt.voidedBy', { name: doerName(book, voided.by), when: format.instant(voided.at) })}
          message={voided.reason}
        />
      )}
      <Card>
        <Allocations allocations={payment.allocations} />
        <Divider />
        <DetailRow
          label={t('payment.balanceAfter')}
          value={settled ? t('nothingDue') : format.money(balanceAfter)}
          color={settled ? 'success' : 'danger'}
        />
        <Divider />
        <DetailRow label={t('date')} value={format.day(payment.date)} />
        {!broughtForward && <DetailRow label={t('payment.mode')} value={t(`modes.${payment.mode}`)} />}
        {!!payment.reference && <DetailRow label={t('payment.reference')} value={payment.reference} />}
        <DetailRow label={t('receipt.collector')} value={doerName(book, payment.createdBy)} />
      </Card>
    </>
  );
}
