import { byName, directoryOf, formatPhone, problemOf, withRange } from '@takhti/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateRangePicker,
  EmptyState,
  presetRange,
  Screen,
  Segments,
  Select,
} from '../../../components';
import { DocumentButtons } from '../../../components/reports/DocumentButtons';
import { useBook, useToday } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';
import { useBatchReport } from './useBatchReport';
import { useStudentReport } from './useStudentReport';

const KINDS = ['student', 'batch'] as const;
const rangeSchema = withRange({});

export function ReportsScreen() {
  const { t } = useTranslation(['reports', 'common']);
  const { students, batches } = useBook();
  const today = useToday();
  const stack = useStack();
  const { studentId, batchId } = useParams<'Reports'>();
  const [unchosenKind, setUnchosenKind] = useState<(typeof KINDS)[number]>('student');
  const [range, setRange] = useState(() => presetRange('thisMonth', today));
  const kind = studentId ? 'student' : batchId ? 'batch' : unchosenKind;
  const { error } = rangeSchema.safeParse(range);

  const ofStudent = useStudentReport(studentId && !error ? { studentId, ...range } : null);
  const ofBatch = useBatchReport(batchId && !studentId && !error ? { batchId, ...range } : null);
  const { preview, buildPage } = kind === 'student' ? ofStudent : ofBatch;

  const options = useMemo(
    () =>
      kind === 'student'
        ? directoryOf(students).map(({ student }) => ({
            value: student.id,
            label: student.name,
            hint: formatPhone(student.parentPhone),
          }))
        : [...batches.values()].sort(byName).map((it) => ({
            value: it.id,
            label: it.name,
            hint: it.archived ? t('common:archived') : it.subject,
          })),
    [kind, students, batches, t],
  );

  function choose(ofKind: typeof kind, id?: string) {
    setUnchosenKind(ofKind);
    stack.setParams({ studentId: undefined, batchId: undefined, [`${ofKind}Id`]: id });
  }

  return (
    <Screen title={t('common:menu.Reports')} footer={buildPage && <DocumentButtons build={buildPage} />}>
      <Card>
        <Segments
          value={kind}
          onChange={choose}
          options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        />
        <Select
          label={t(`kind.${kind}`)}
          placeholder={t(`choose.${kind}`)}
          options={options}
          value={studentId ?? batchId}
          onChange={(id) => choose(kind, id)}
        />
        <DateRangePicker
          value={range}
          onChange={setRange}
          today={today}
          error={error && problemOf(error).code}
        />
      </Card>
      {studentId || batchId ? (
        preview
      ) : (
        <EmptyState
          compact
          icon="document-text-outline"
          title={t(options.length ? `empty.${kind}` : 'empty.nothingYet')}
          message={t(options.length ? `emptyHint.${kind}` : 'emptyHint.nothingYet')}
        />
      )}
    </Screen>
  );
}
