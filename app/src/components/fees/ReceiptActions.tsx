import type { Book, Payment } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Row, Stack } from '..';
import { receiptPage } from '../../documents/receipt';
import { useDocument } from '../../documents/useDocument';
import { useInstitute, useSaveOrTell } from '../../hooks';
import { useStack } from '../../navigation';
import { doerName } from './names';

export function ReceiptActions({ payment, book }: { payment: Payment; book: Book }) {
  const { t } = useTranslation('fees');
  const stack = useStack();
  const save = useSaveOrTell();
  const { share, print, busy } = useDocument();
  const { id: paymentId, studentId } = payment;
  const facts = { payment, collector: doerName(book, payment.createdBy), language: useInstitute().language };
  const canSend = !payment.voided && !book.students.get(studentId)?.archived;
  const inBrowser = Platform.OS === 'web';

  async function send() {
    if ((await save('receipt.send', { studentId, paymentId })).ok)
      stack.navigate('SendMessages', { sourceId: paymentId });
  }

  return (
    <Stack gap="sm">
      <Row>
        <Button
          small
          grow
          variant="secondary"
          icon={inBrowser ? 'download-outline' : 'share-outline'}
          label={t(inBrowser ? 'receipt.download' : 'receipt.sharePdf')}
          busy={busy === 'share'}
          onPress={() => share(receiptPage(facts, 'single'))}
        />
        <Button
          small
          grow
          variant="secondary"
          icon="print-outline"
          label={t('receipt.print')}
          busy={busy === 'print'}
          onPress={() => print(receiptPage(facts, 'two-up'))}
        />
      </Row>
      {canSend && <Button icon="logo-whatsapp" label={t('receipt.send')} onPress={send} />}
    </Stack>
  );
}
