import type { StudentReport } from '@takhti/domain';
import { Button, Card, Columns, Field, Input, Stack } from '../../../components';
import { AttendanceBar } from '../../../components/reports/AttendanceBar';
import { AttendanceCard } from '../../../components/reports/AttendanceCard';
import { CalendarCard } from '../../../components/reports/CalendarCard';
import { reportWords, summaryMessage } from '../../../components/reports/reportWords';
import { ScoreCards } from '../../../components/reports/ScoreCards';
import { useInstitute, useSaveOrTell } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useStack } from '../../../navigation';

const REMARK_LENGTH = 600;

interface StudentPreviewProps {
  report: StudentReport;
  remark: string;
  onRemark: (remark: string) => void;
}

export function StudentPreview({ report, remark, onRemark }: StudentPreviewProps) {
  const { t, attended } = reportWords(useFormat().language);
  const institute = useInstitute();
  const save = useSaveOrTell();
  const stack = useStack();

  async function queueSummary() {
    const text = summaryMessage(report, remark.trim(), institute);
    const result = await save('message.send', { studentId: report.student.id, kind: 'report', text });
    if (result.ok) stack.navigate('SendMessages', { sourceId: result.id });
  }

  return (
    <Columns>
      <Stack gap="lg">
        <AttendanceCard counts={report.attendance} detail={attended(report.attendance)}>
          {report.batches.length > 1 &&
            report.batches.map(({ id, name, attendance }) => (
              <AttendanceBar key={id} name={name} counts={attendance} />
            ))}
        </AttendanceCard>
        <CalendarCard report={report} />
      </Stack>
      <Stack gap="lg">
        <ScoreCards report={report} />
        <Card>
          <Field label={t('remark')} hint={t('remarkHint')} optional>
            <Input
              multiline
              aria-label={t('remark')}
              maxLength={REMARK_LENGTH}
              value={remark}
              onChangeText={onRemark}
            />
          </Field>
          <Button
            variant="secondary"
            icon="chatbubble-ellipses-outline"
            label={t('sendSummary')}
            onPress={queueSummary}
          />
        </Card>
      </Stack>
    </Columns>
  );
}
