import {
  calendarOf,
  WEEK_FROM_MONDAY,
  type CalendarDay,
  type Month,
  type StudentReport,
} from '@takhti/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chips, Icon, Row, Stack, Text } from '..';
import { useFormat } from '../../locales';
import { useTheme } from '../../theme';
import { MARK_LOOK } from '../classes/markLook';

function DayCell({ date, inMonth, marks, worst }: CalendarDay) {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const { tones } = useTheme();
  const tone = worst && MARK_LOOK[worst].tone;
  const spoken = `${format.day(date, 'short')}: ${marks.map((mark) => t(`mark.${mark}`)).join(', ')}`;
  return (
    <View
      style={[styles.day, tone && { backgroundColor: tones[tone].tint }]}
      {...(tone && { accessible: true, role: 'img', 'aria-label': spoken })}
    >
      {inMonth && (
        <Text variant="small" color={tone ?? 'muted'}>
          {Number(date.slice(8))}
        </Text>
      )}
      <Row gap={0} wrap justify="center">
        {marks.map((mark, index) => (
          <Icon key={index} name={MARK_LOOK[mark].icon} color={MARK_LOOK[mark].tone} size={13} />
        ))}
      </Row>
    </View>
  );
}

/** One month at a time, starting with the latest. */
export function CalendarCard({ report }: { report: StudentReport }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const months = useMemo(() => calendarOf(report).reverse(), [report]);
  const [chosen, setChosen] = useState<Month>();
  const shown = months.find(({ month }) => month === chosen) ?? months[0];
  if (!shown) return null;
  return (
    <Card>
      {months.length > 1 ? (
        <Chips
          label={t('month')}
          value={shown.month}
          onChange={setChosen}
          options={months.map(({ month }) => ({ value: month, label: format.month(month, 'short') }))}
        />
      ) : (
        <Text variant="subheading">{format.month(shown.month)}</Text>
      )}
      <Stack gap="xs">
        <Row gap="xs">
          {WEEK_FROM_MONDAY.map((weekday) => (
            <Text key={weekday} variant="small" color="muted" align="center" grow>
              {format.weekday(weekday)}
            </Text>
          ))}
        </Row>
        {shown.weeks.map((week) => (
          <Row key={week[0]?.date} gap="xs" align="stretch">
            {week.map((day) => (
              <DayCell key={day.date} {...day} />
            ))}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, minHeight: 38, alignItems: 'center', paddingVertical: 3, borderRadius: 10 },
});
