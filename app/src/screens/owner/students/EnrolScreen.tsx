import { useTranslation } from 'react-i18next';
import { BatchGone } from '../../../components/classes/BatchGone';
import { StudentGate } from '../../../components/fees/StudentGate';
import { useHistory } from '../../../hooks';
import { useParams } from '../../../navigation';
import { ChooseBatch } from './ChooseBatch';
import { ChooseStudents } from './ChooseStudents';

export function EnrolScreen() {
  const { t } = useTranslation('people');
  const { batchId = '', studentId } = useParams<'Enrol'>();
  const history = useHistory(studentId ? { of: 'student', studentId } : null);
  const batch = history.book.batches.get(batchId);
  if (!studentId) return batch ? <ChooseStudents batch={batch} /> : <BatchGone />;
  return (
    <StudentGate title={t('enrol.title')} studentId={studentId} history={history}>
      {(student) => <ChooseBatch book={history.book} student={student} />}
    </StudentGate>
  );
}
