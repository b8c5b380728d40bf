import type { Due, Id, Money, Student } from '@takhti/domain';
import { Avatar, ListRow, Text } from '..';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { LeftPill, StatusPill } from './DuePills';
import { dueName } from './names';

export interface DueLine {
  id: Id;
  due: Due;
  student: Student | undefined;
  /** What it adds to the figure that it is listed under. */
  share: Money;
}

export function DueRow({ due, student, share }: DueLine) {
  const format = useFormat();
  const stack = useStack();
  const name = student?.name ?? '';
  return (
    <ListRow
      title={name}
      subtitle={dueName(due, format.language)}
      leading={<Avatar name={name} />}
      trailing={
        <>
          <Text variant="subheading">{format.money(share)}</Text>
          <StatusPill due={due} />
        </>
      }
      onPress={() => stack.navigate('Ledger', { studentId: due.studentId })}
    >
      {student?.archived && <LeftPill />}
    </ListRow>
  );
}
