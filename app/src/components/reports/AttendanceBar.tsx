import { attendancePercent, type MarkCounts } from '@takhti/domain';
import { ProgressBar, Row, Stack, Text } from '..';
import { attendanceTone, percentText } from './percent';

export function AttendanceBar({ name, counts }: { name: string; counts: MarkCounts }) {
  const percent = attendancePercent(counts);
  const tone = attendanceTone(percent);
  return (
    <Stack gap="xs">
      <Row>
        <Text variant="label" grow>
          {name}
        </Text>
        <Text variant="label" color={tone}>
          {percentText(percent)}
        </Text>
      </Row>
      <ProgressBar value={(percent ?? 0) / 100} label={name} tone={tone} height={8} />
    </Stack>
  );
}
