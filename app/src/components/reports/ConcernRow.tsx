import type { Concern, Student } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListRow, Row, Text } from '..';
import { useStack } from '../../navigation';
import { CallButton } from './CallButton';

const LOOKS = {
  absences: { name: 'close-circle-outline', color: 'danger' },
  attendance: { name: 'pie-chart-outline', color: 'warning' },
  marks: { name: 'trending-down-outline', color: 'violet' },
} as const;

export function ConcernRow({ student, concerns }: { student: Student; concerns: Concern[] }) {
  const { t } = useTranslation('reports');
  const stack = useStack();
  return (
    <ListRow
      title={student.name}
      leading={<Avatar name={student.name} />}
      actions={<CallButton student={student} />}
      onPress={() => stack.navigate('StudentDetail', { studentId: student.id })}
    >
      {concerns.map(({ kind, ...values }, index) => (
        <Row key={index} gap="xs" align="flex-start">
          <Icon {...LOOKS[kind]} size={16} />
          <Text variant="caption" color={LOOKS[kind].color} grow>
            {t(`calls.${kind}`, { replace: values })}
          </Text>
        </Row>
      ))}
    </ListRow>
  );
}
