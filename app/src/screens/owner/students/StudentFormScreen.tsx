import { useTranslation } from 'react-i18next';
import { StudentGate } from '../../../components/fees/StudentGate';
import { useHistory } from '../../../hooks';
import { useParams } from '../../../navigation';
import { EditStudent } from './EditStudent';
import { NewStudent } from './NewStudent';

export function StudentFormScreen() {
  const { t } = useTranslation('people');
  const { studentId, batchId } = useParams<'StudentForm'>();
  const history = useHistory(studentId ? { of: 'student', studentId } : null);
  if (!studentId) return <NewStudent batchId={batchId} />;
  return (
    <StudentGate title={t('form.edit')} studentId={studentId} history={history}>
      {(student) => <EditStudent book={history.book} student={student} />}
    </StudentGate>
  );
}
