import {
  attendancePercent,
  batchAttendanceOf,
  byName,
  enrolmentsIn,
  formatPhone,
  lastsUntil,
  studentsIn,
  type Batch,
  type Student,
} from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  EmptyState,
  List,
  ListRow,
  NoMatch,
  Pill,
  Row,
  SEARCH_FROM,
  SearchBox,
  SectionHeading,
  useSearch,
} from '../../../../components';
import { attendanceTone, percentText } from '../../../../components/reports/percent';
import { useActor, useBook, useToday } from '../../../../hooks';
import { useFormat } from '../../../../locales';
import { useStack } from '../../../../navigation';
import { ArchivedNotice } from './ArchivedNotice';
import { BatchSummary } from './BatchSummary';

function StudentRow({ student, batch }: { student: Student; batch: Batch }) {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const book = useBook();
  const today = useToday();
  const stack = useStack();
  const percent = attendancePercent(batchAttendanceOf(book, batch.id, student.id));
  const coming = enrolmentsIn(book, batch.id, student.id).find(
    (it) => it.startDate > today && lastsUntil(it, today),
  );
  return (
    <ListRow
      title={student.name}
      subtitle={
        coming
          ? t('detail.joins', { date: format.day(coming.startDate, 'short') })
          : formatPhone(student.parentPhone)
      }
      leading={<Avatar name={student.name} />}
      trailing={<Pill label={percentText(percent)} tone={attendanceTone(percent)} />}
      onPress={() => stack.navigate('StudentDetail', { studentId: student.id })}
    />
  );
}

export function RosterTab({ batch }: { batch: Batch }) {
  const { t } = useTranslation('classes');
  const book = useBook();
  const today = useToday();
  const stack = useStack();
  const isOwner = useActor().role === 'owner';
  const { box, matches } = useSearch();
  const students = useMemo(
    () => (batch.archived ? [] : studentsIn(book, batch.id, today).sort(byName)),
    [book, batch, today],
  );
  const params = { batchId: batch.id };

  const header = (
    <>
      {batch.archived && <ArchivedNotice batch={batch} />}
      <BatchSummary batch={batch} />
      {students.length > 0 && <SectionHeading title={t('students', { count: students.length })} />}
      {isOwner && !batch.archived && (
        <Row>
          <Button
            label={t('detail.addStudent')}
            icon="person-add"
            variant="secondary"
            small
            grow
            onPress={() => stack.navigate('StudentForm', params)}
          />
          <Button
            label={t('detail.enrol')}
            icon="people"
            small
            grow
            onPress={() => stack.navigate('Enrol', params)}
          />
        </Row>
      )}
      {(students.length >= SEARCH_FROM || !!box.value) && (
        <SearchBox {...box} placeholder={t('sheet.search')} />
      )}
    </>
  );
  const nobody = !batch.archived && (
    <EmptyState
      compact
      icon="people-outline"
      title={t('detail.noStudents')}
      message={t(isOwner ? 'detail.noStudentsMessage' : 'detail.noStudentsTutor')}
    />
  );

  return (
    <List
      data={students.filter(({ name }) => matches(name))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StudentRow student={item} batch={batch} />}
      header={header}
      empty={students.length ? <NoMatch /> : nobody}
    />
  );
}
