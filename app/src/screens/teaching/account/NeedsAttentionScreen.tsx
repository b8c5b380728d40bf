import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Row, Screen, Text, useDialog } from '../../../components';
import { OutboxRow } from '../../../components/sync';
import { useAttention, useBook, useTell } from '../../../hooks';
import { useStack } from '../../../navigation';
import { idOf, type AttentionItem } from '../../../store';

function Choices({ item: { command } }: { item: AttentionItem }) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useStack();
  const dialog = useDialog();
  const tell = useTell();
  const { students } = useBook();
  const { retry, dismiss } = useAttention();
  const payer = command.type === 'payment.record' ? command.payload.studentId : undefined;

  async function askToDismiss() {
    const sure = await dialog.confirm({
      title: t('attention.dismissTitle'),
      message: t(payer ? 'attention.dismissPayment' : 'attention.dismissMessage'),
      confirmLabel: t('common:dismiss'),
      tone: 'danger',
    });
    if (sure) tell(await dismiss(command.id));
  }

  return (
    <Row wrap>
      {!!payer && students.has(payer) && (
        <Button
          label={t('attention.correct')}
          small
          onPress={() => navigation.navigate('PaymentForm', { studentId: payer, correcting: command.id })}
        />
      )}
      <Button
        label={t('attention.retry')}
        variant="secondary"
        small
        onPress={() => retry(command.id).then(tell)}
      />
      <Button label={t('common:dismiss')} variant="ghost" tone="danger" small onPress={askToDismiss} />
    </Row>
  );
}

export function NeedsAttentionScreen() {
  const { t } = useTranslation('account');
  const { items } = useAttention();
  return (
    <Screen title={t('attention.title')} scroll={false} width="form">
      <List
        data={items}
        keyExtractor={idOf}
        header={items.length > 0 && <Text color="muted">{t('attention.intro')}</Text>}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('attention.none')}
            message={t('attention.noneHint')}
          />
        }
        renderItem={({ item }) => (
          <OutboxRow item={item}>
            <Choices item={item} />
          </OutboxRow>
        )}
      />
    </Screen>
  );
}
