import { attendancePercent, MARKS, type MarkCounts } from '@takhti/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Pill, Ring, Row, Stack, Text } from '..';
import { MARK_LOOK } from '../classes/markLook';
import { attendanceTone, percentText } from './percent';

export function AttendanceCard({
  counts,
  detail,
  children,
}: {
  counts: MarkCounts;
  detail: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation(['reports', 'classes']);
  const percent = attendancePercent(counts);
  return (
    <Card>
      <Row gap="lg">
        <Ring value={(percent ?? 0) / 100} label={t('attendance')} tone={attendanceTone(percent)} size={88}>
          <Text variant="heading">{percentText(percent)}</Text>
        </Ring>
        <Stack gap="xs" grow>
          <Text variant="capital">{t('attendance')}</Text>
          <Text variant="subheading">{detail}</Text>
          <Row wrap gap="xs">
            {MARKS.map(
              (mark) =>
                counts[mark] > 0 && (
                  <Pill
                    key={mark}
                    tone={MARK_LOOK[mark].tone}
                    label={t(`classes:counted.${mark}`, { count: counts[mark] })}
                  />
                ),
            )}
          </Row>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
