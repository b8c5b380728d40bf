import type { OverdueStudent } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow, Notice, Row, SectionHeading, Stack, Text } from '../../../components';
import { useRemind } from '../../../components/messages/useRemind';
import { CallButton } from '../../../components/reports/CallButton';
import { TruncatedList } from '../../../components/reports/TruncatedList';
import { dotted, useFormat } from '../../../locales';
import { useStack } from '../../../navigation';

function OverdueRow({ student }: { student: OverdueStudent }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const stack = useStack();
  const remind = useRemind();
  const { id: studentId, name, archived } = student;
  return (
    <ListRow
      stripe="danger"
      title={name}
      subtitle={dotted(t('overdue.since', { day: format.day(student.since) }), archived && t('overdue.left'))}
      leading={<Avatar name={name} />}
      trailing={
        <Text variant="heading" color="danger">
          {format.money(student.amount)}
        </Text>
      }
      onPress={() => stack.navigate('Ledger', { studentId })}
      footer={
        <Row>
          <CallButton student={student} />
          {!archived && (
            <Button
              small
              grow
              variant="secondary"
              label={t('overdue.remind')}
              aria-label={t('overdue.remindWho', { name })}
              onPress={() => remind(studentId)}
            />
          )}
          <Button
            small
            grow
            variant="secondary"
            tone="success"
            label={t('overdue.collect')}
            aria-label={t('overdue.collectFrom', { name })}
            onPress={() => stack.navigate('PaymentForm', { studentId })}
          />
        </Row>
      }
    />
  );
}

const INITIAL_STUDENT_COUNT = 5;

export function OverdueSection({ overdue }: { overdue: OverdueStudent[] }) {
  const { t } = useTranslation('reports');
  return (
    <Stack role="group" aria-label={t('overdue.title')}>
      <SectionHeading title={t('overdue.title')} tone="danger" />
      <TruncatedList initialCount={INITIAL_STUDENT_COUNT}>
        {overdue.map((student) => (
          <OverdueRow key={student.id} student={student} />
        ))}
      </TruncatedList>
      {!overdue.length && <Notice tone="success" message={t('overdue.none')} />}
    </Stack>
  );
}
