import type { Id, Student } from '@takhti/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Remote, Screen } from '..';
import type { History } from '../../hooks';

interface StudentGateProps {
  title: string;
  studentId: Id | undefined;
  history: History;
  children(student: Student): ReactNode;
}

/** Stands in for a screen while its student, who may have left long ago, is fetched. */
export function StudentGate({ title, studentId = '', history, children }: StudentGateProps) {
  const { t } = useTranslation('fees');
  const student = history.book.students.get(studentId);
  if (student) return children(student);
  return (
    <Screen title={title}>
      <Remote state={history}>
        {() => <EmptyState icon="person-outline" title={t('studentGone')} message={t('studentGoneHint')} />}
      </Remote>
    </Screen>
  );
}
