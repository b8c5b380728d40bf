import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Group, Remote, Screen, SettingsRow } from '../../../components';
import { receiptName } from '../../../components/fees/names';
import { ReceiptActions } from '../../../components/fees/ReceiptActions';
import { ReceiptSlip } from '../../../components/fees/ReceiptSlip';
import { VoidSheet } from '../../../components/fees/VoidSheet';
import { useAttention, useBook, useHistory } from '../../../hooks';
import { useFormat, useProblemText } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

export function ReceiptScreen() {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const problemText = useProblemText();
  const stack = useStack();
  const { studentId, paymentId } = useParams<'Receipt'>();
  const history = useHistory(useBook().payments.has(paymentId) ? null : { of: 'student', studentId });
  const refused = useAttention().items.find(({ command }) => command.id === paymentId);
  const [voiding, setVoiding] = useState(false);
  const { book } = history;
  const payment = book.payments.get(paymentId);

  if (!payment) {
    return (
      <Screen title={t('receipt.title')} width="form">
        {refused ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('payment.correcting')}
            message={problemText(refused.problem)}
            action={{
              label: t('receipt.correct'),
              onPress: () => stack.replace('PaymentForm', { studentId, correcting: paymentId }),
            }}
          />
        ) : (
          <Remote state={history} offlineMessage={t('receipt.offline')}>
            {() => (
              <EmptyState
                icon="receipt-outline"
                title={t('receipt.missing')}
                message={t('receipt.missingHint')}
              />
            )}
          </Remote>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('receipt.title')}
      subtitle={payment.heading.student}
      width="form"
      footer={!payment.broughtForward && <ReceiptActions payment={payment} book={book} />}
    >
      <ReceiptSlip payment={payment} book={book} />
      <Group>
        <SettingsRow
          icon="book-outline"
          label={t('ledger.open')}
          hint={t('ledger.openHint')}
          onPress={() => stack.navigate('Ledger', { studentId }, { pop: true })}
        />
        {!payment.voided && (
          <SettingsRow
            icon="ban-outline"
            tone="danger"
            label={t('voiding.action')}
            hint={t('voiding.actionHint')}
            onPress={() => setVoiding(true)}
          />
        )}
      </Group>
      {voiding && (
        <VoidSheet
          payment={payment}
          subtitle={`${receiptName(payment, format.language)} · ${payment.heading.student}`}
          onClose={() => setVoiding(false)}
        />
      )}
    </Screen>
  );
}
