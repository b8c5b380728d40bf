import { attendancePercent, standingOf, type BatchReport } from '@takhti/domain';
import type { ReactNode } from 'react';
import { Group, ListRow, Pill, Stack, Text } from '../../../components';
import { AttendanceCard } from '../../../components/reports/AttendanceCard';
import { attendanceTone, percentText } from '../../../components/reports/percent';
import { reportWords } from '../../../components/reports/reportWords';
import { dotted, useFormat } from '../../../locales';

const STUDENTS_SHOWN = 80;

export function BatchPreview({ report, children }: { report: BatchReport; children: ReactNode }) {
  const format = useFormat();
  const { t, attended } = reportWords(format.language);
  const { classes, students, tests } = report;
  return (
    <Stack gap="lg">
      <AttendanceCard
        counts={report.attendance}
        detail={classes.length ? t('held', { count: classes.length }) : t('noClasses')}
      />
      {children}
      {tests.length > 0 && (
        <Group title={t('tests')}>
          {tests.map((test) => {
            const standing = standingOf(test);
            return (
              <ListRow
                plain
                key={test.id}
                title={test.title}
                subtitle={dotted(
                  format.day(test.date, 'short'),
                  t('outOf', { max: test.maxMarks }),
                  standing && t('standing', standing),
                )}
              />
            );
          })}
        </Group>
      )}
      {students.length > 0 && (
        <Group title={t('students')}>
          {students.slice(0, STUDENTS_SHOWN).map(({ id, name, attendance, scores }) => {
            const percent = attendancePercent(attendance);
            const average = scores.percent !== null && `${t('testAverage')} ${percentText(scores.percent)}`;
            return (
              <ListRow
                plain
                key={id}
                title={name}
                subtitle={dotted(attended(attendance), average)}
                trailing={<Pill tone={attendanceTone(percent)} label={percentText(percent)} />}
              />
            );
          })}
        </Group>
      )}
      {students.length > STUDENTS_SHOWN && (
        <Text variant="caption" align="center">
          {t('moreInFile', { count: students.length - STUDENTS_SHOWN })}
        </Text>
      )}
    </Stack>
  );
}
