import type { StudentReport, StudentReportQuery } from '@takhti/domain';
import { useState } from 'react';
import { studentReportPage } from '../../../documents/studentReport';
import { useInstitute } from '../../../hooks';
import { StudentPreview } from './StudentPreview';
import { useReport } from './useReport';

export function useStudentReport(query: StudentReportQuery | null) {
  const institute = useInstitute();
  // By student, so that a remark about one child never lands on the next one's report.
  const [remarks, setRemarks] = useState<Record<string, string>>({});
  const remarkOn = ({ student }: StudentReport) => remarks[student.id] ?? '';
  return useReport<StudentReport>(query, {
    path: '/reports/student',
    show: (report) => (
      <StudentPreview
        report={report}
        remark={remarkOn(report)}
        onRemark={(text) => setRemarks({ ...remarks, [report.student.id]: text })}
      />
    ),
    pageOf: (report) => studentReportPage(report, remarkOn(report).trim(), institute),
  });
}
