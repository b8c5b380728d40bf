import { isOverdue, remainingOfAll, type Day, type Debtor, type Id } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, IconButton, ListRow, Row, Stack, Text, useLayout } from '..';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { LeftPill, TimingPill } from './DuePills';
import { dueName } from './names';

const ONE_LINE_FROM = 960;

interface DebtorRowProps {
  debtor: Debtor;
  today: Day;
  onRemind(studentId: Id): unknown;
}

export function DebtorRow({ debtor: { student, dues, oldest }, today, onRemind }: DebtorRowProps) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const stack = useStack();
  const wide = useLayout().pageWidth >= ONE_LINE_FROM;
  const { id: studentId, name, archived } = student;

  const tags = (
    <Row gap="xs" wrap>
      <TimingPill due={oldest} today={today} />
      {archived && <LeftPill />}
    </Row>
  );
  const buttons = (
    <Row>
      {!archived && (
        <IconButton
          variant="tinted"
          icon="notifications-outline"
          label={t('remindFamily', { name })}
          onPress={() => onRemind(studentId)}
        />
      )}
      <Button
        small
        variant="success"
        label={t('collect')}
        aria-label={t('collectFrom', { name })}
        onPress={() => stack.navigate('PaymentForm', { studentId })}
      />
    </Row>
  );
  return (
    <ListRow
      title={name}
      subtitle={
        dues.length === 1
          ? dueName(oldest, format.language)
          : t('list.dueCount', { count: dues.length, month: format.month(oldest.month, 'short') })
      }
      leading={<Avatar name={name} />}
      trailing={<Text variant="heading">{format.money(remainingOfAll(dues))}</Text>}
      stripe={isOverdue(oldest, today) ? 'danger' : 'warning'}
      onPress={() => stack.navigate('Ledger', { studentId })}
      actions={wide && buttons}
      footer={
        !wide && (
          <Row>
            <Stack grow>{tags}</Stack>
            {buttons}
          </Row>
        )
      }
    >
      {wide && tags}
    </ListRow>
  );
}
